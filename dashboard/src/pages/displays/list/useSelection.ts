import { useState } from 'react'

type SelectableDisplay = { id: string; name: string }

export interface Selection {
  /** Display names by ID. */
  names: ReadonlyMap<string, string>
  setSelected: (displays: SelectableDisplay[], isSelected: boolean) => void
  clear: () => void
}

/** A selection that spans pages, and empties when `scopeKey` changes so that no hidden row is acted on. */
export function useSelection(scopeKey: string): Selection {
  const [state, setState] = useState({ scopeKey, names: new Map<string, string>() })
  const clear = () => setState({ scopeKey, names: new Map() })
  if (state.scopeKey !== scopeKey) clear()

  function setSelected(displays: SelectableDisplay[], isSelected: boolean): void {
    setState((current) => {
      // "Select all" can resolve after the filter has changed.
      if (current.scopeKey !== scopeKey) return current
      const names = new Map(current.names)
      for (const { id, name } of displays) {
        if (isSelected) names.set(id, name)
        else names.delete(id)
      }
      return { scopeKey, names }
    })
  }

  return { names: state.names, setSelected, clear }
}
