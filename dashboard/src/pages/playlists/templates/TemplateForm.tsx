import { createEmptyContent } from '@hallbeam/signage-templates'
import { Eraser, Moon, Sun, Undo2 } from 'lucide-react'
import { useId, useState, type ReactElement, type ReactNode } from 'react'
import { Button, ChoiceGroup } from '../../../components'
import type { ItemErrors } from '../editor/draft'
import type { Item } from '../playlistApi'
import type { FieldsProps } from './fieldBinding'
import { AgendaFields, MenuFields } from './ListTemplateFields'
import styles from './TemplateForm.module.css'
import {
  AnnouncementFields,
  CountdownFields,
  LinkFields,
  WelcomeFields,
} from './TextTemplateFields'

const THEMES = [
  { theme: 'light', label: 'Light', icon: Sun },
  { theme: 'dark', label: 'Dark', icon: Moon },
] as const

type TemplateItem = Extract<Item, { kind: 'template' }>

interface TemplateFormProps {
  item: TemplateItem
  errors: ItemErrors
  durationField: ReactNode
  onChange: (item: Item) => void
}

/** The type parameter ties the new fields to the template of `item`. */
function replaceFields<Specific extends TemplateItem>(
  item: Specific,
  templateFields: Specific['templateFields'],
): Specific {
  return { ...item, templateFields }
}

export function TemplateForm({
  item,
  errors,
  durationField,
  onChange,
}: TemplateFormProps): ReactElement {
  const themeInputName = useId()
  const [clearing, setClearing] = useState<{ before: Item; after: Item }>()
  const canUndoClearing = clearing?.after === item
  const selectedTheme = item.templateFields.theme

  function bindFields<Specific extends TemplateItem>(
    specificItem: Specific,
  ): FieldsProps<Specific['templateFields']> {
    return {
      fields: specificItem.templateFields,
      getError: (path) => errors[`templateFields.${path}`],
      onChange: (fields) => onChange(replaceFields(specificItem, fields)),
    }
  }

  function renderFields(): ReactElement {
    switch (item.templateId) {
      case 'welcome':
        return <WelcomeFields {...bindFields(item)} />
      case 'announcement':
        return <AnnouncementFields {...bindFields(item)} />
      case 'agenda':
        return <AgendaFields {...bindFields(item)} />
      case 'menu':
        return <MenuFields {...bindFields(item)} />
      case 'countdown':
        return <CountdownFields {...bindFields(item)} />
      case 'link':
        return <LinkFields {...bindFields(item)} />
    }
  }

  function clearFields(): void {
    const { templateFields } = createEmptyContent(item.templateId, Date.now())
    const clearedItem = replaceFields(item, { ...templateFields, theme: selectedTheme })
    setClearing({ before: item, after: clearedItem })
    onChange(clearedItem)
  }

  return (
    <>
      <div className={styles.options}>
        <ChoiceGroup label="Theme">
          <div className={styles.segments}>
            {THEMES.map(({ theme, label, icon: Icon }) => (
              <label key={theme}>
                <input
                  type="radio"
                  name={themeInputName}
                  checked={theme === selectedTheme}
                  onChange={() => onChange(replaceFields(item, { ...item.templateFields, theme }))}
                />
                <Icon size={15} />
                {label}
              </label>
            ))}
          </div>
        </ChoiceGroup>
        {durationField}
      </div>
      {renderFields()}
      <Button
        className={styles.clear}
        variant="ghost"
        size="small"
        icon={canUndoClearing ? Undo2 : Eraser}
        onClick={canUndoClearing ? () => onChange(clearing.before) : clearFields}
      >
        {canUndoClearing ? 'Bring the text back' : 'Clear all fields'}
      </Button>
    </>
  )
}
