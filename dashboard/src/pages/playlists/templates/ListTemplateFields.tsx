import { arrayMove } from '@dnd-kit/sortable'
import { ArrowUp, Plus, X } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import type { Schemas } from '../../../api'
import { Button, ChoiceGroup, IconButton, Input, TextField } from '../../../components'
import { LIMITS } from '../limits'
import { createTextBinder, type FieldsProps } from './fieldBinding'
import styles from './TemplateForm.module.css'

interface RowListProps<Row> {
  /** Names one row in the labels of its buttons, as in "Remove event 2". */
  rowName: string
  rows: Row[]
  emptyRow: Row
  maxCount: number
  rowClassName: string | undefined
  onChange: (rows: Row[]) => void
  renderRow: (
    rowProps: { fields: Row; onChange: (row: Row) => void },
    position: number,
    buttons: ReactNode,
  ) => ReactNode
}

function RowList<Row>({
  rowName,
  rows,
  emptyRow,
  maxCount,
  rowClassName,
  onChange,
  renderRow,
}: RowListProps<Row>): ReactElement {
  function renderButtons(index: number): ReactElement {
    return (
      <div className={styles.rowButtons}>
        <IconButton
          icon={ArrowUp}
          label={`Move ${rowName} ${index + 1} up`}
          size="small"
          disabled={index === 0}
          onClick={() => onChange(arrayMove(rows, index, index - 1))}
        />
        <IconButton
          icon={X}
          label={`Remove ${rowName} ${index + 1}`}
          size="small"
          onClick={() => onChange(rows.toSpliced(index, 1))}
        />
      </div>
    )
  }

  return (
    <div className={styles.rows}>
      {rows.map((row, index) => (
        <div key={index} className={rowClassName}>
          {renderRow(
            { fields: row, onChange: (changedRow) => onChange(rows.with(index, changedRow)) },
            index + 1,
            renderButtons(index),
          )}
        </div>
      ))}
      {rows.length < maxCount && (
        <Button icon={Plus} size="small" onClick={() => onChange([...rows, emptyRow])}>
          Add {rowName}
        </Button>
      )}
    </div>
  )
}

export function AgendaFields(props: FieldsProps<Schemas['AgendaFields']>): ReactElement {
  const { fields, onChange } = props
  return (
    <>
      <TextField label="Title" {...createTextBinder(props, LIMITS.AgendaFields)('title')} />
      <ChoiceGroup label={`Events (up to ${LIMITS.AgendaFields.entries})`}>
        <RowList
          rowName="event"
          rows={fields.entries}
          emptyRow={{ time: '', title: '', detail: '' }}
          maxCount={LIMITS.AgendaFields.entries}
          rowClassName={styles.agendaRow}
          onChange={(entries) => onChange({ ...fields, entries })}
          renderRow={(rowProps, position, buttons) => {
            const bindText = createTextBinder(rowProps, LIMITS.AgendaEntry)
            const label = `Event ${position}`
            return (
              <>
                <Input aria-label={`${label} time`} placeholder="Time" {...bindText('time')} />
                <Input aria-label={`${label} name`} placeholder="Name" {...bindText('title')} />
                <Input aria-label={`${label} place`} placeholder="Place" {...bindText('detail')} />
                {buttons}
              </>
            )
          }}
        />
      </ChoiceGroup>
    </>
  )
}

function MenuSectionFields({
  label,
  buttons,
  ...props
}: Omit<FieldsProps<Schemas['MenuSection']>, 'getError'> & {
  label: string
  buttons: ReactNode
}): ReactElement {
  const { fields, onChange } = props
  return (
    <fieldset aria-label={label}>
      <div className={styles.sectionHeader}>
        <Input
          aria-label={`${label} heading`}
          placeholder="Heading"
          {...createTextBinder(props, LIMITS.MenuSection)('name')}
        />
        {buttons}
      </div>
      <RowList
        rowName="dish"
        rows={fields.items}
        emptyRow={{ name: '', note: '' }}
        maxCount={LIMITS.MenuSection.items}
        rowClassName={styles.dishRow}
        onChange={(items) => onChange({ ...fields, items })}
        renderRow={(rowProps, position, dishButtons) => {
          const bindText = createTextBinder(rowProps, LIMITS.MenuItem)
          return (
            <>
              <Input aria-label={`Dish ${position}`} placeholder="Dish" {...bindText('name')} />
              <Input
                aria-label={`Dish ${position} note`}
                placeholder="Note or price"
                {...bindText('note')}
              />
              {dishButtons}
            </>
          )
        }}
      />
    </fieldset>
  )
}

export function MenuFields(props: FieldsProps<Schemas['MenuFields']>): ReactElement {
  const { fields, onChange } = props
  return (
    <>
      <TextField label="Title" {...createTextBinder(props, LIMITS.MenuFields)('title')} />
      <ChoiceGroup label={`Sections (up to ${LIMITS.MenuFields.sections})`}>
        <RowList
          rowName="section"
          rows={fields.sections}
          emptyRow={{ name: '', items: [{ name: '', note: '' }] }}
          maxCount={LIMITS.MenuFields.sections}
          rowClassName={styles.section}
          onChange={(sections) => onChange({ ...fields, sections })}
          renderRow={(rowProps, position, buttons) => (
            <MenuSectionFields {...rowProps} label={`Section ${position}`} buttons={buttons} />
          )}
        />
      </ChoiceGroup>
    </>
  )
}
