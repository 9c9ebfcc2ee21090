import {
  Building2,
  ChartColumn,
  Image,
  ListVideo,
  Monitor,
  Settings,
  TriangleAlert,
  type LucideIcon,
} from 'lucide-react'
import type { Role } from '../session/roles'

export interface Section {
  path: string
  label: string
  icon: LucideIcon
  roles: Role[]
}

/** In navigation order. The server enforces the roles; these only hide what it would refuse. */
const SECTIONS: Section[] = [
  { path: '/organizations', label: 'Organizations', icon: Building2, roles: ['operator'] },
  { path: '/displays', label: 'Displays', icon: Monitor, roles: ['administrator'] },
  { path: '/playlists', label: 'Playlists', icon: ListVideo, roles: ['administrator', 'editor'] },
  { path: '/media', label: 'Media', icon: Image, roles: ['administrator', 'editor'] },
  {
    path: '/alerts',
    label: 'Alerts',
    icon: TriangleAlert,
    roles: ['administrator', 'alert_sender'],
  },
  { path: '/activity', label: 'Activity', icon: ChartColumn, roles: ['administrator'] },
  { path: '/settings', label: 'Settings', icon: Settings, roles: ['administrator'] },
]

export function listSections(role: Role): Section[] {
  return SECTIONS.filter((section) => section.roles.includes(role))
}

export function getHomePath(role: Role): string {
  return listSections(role)[0]?.path ?? '/account'
}

/** A `path` outside every section, such as /account, is open to all roles. */
export function canOpenPath(role: Role, path: string): boolean {
  const [sectionPath] = path.split(/(?!^)[/?]/)
  const section = SECTIONS.find((candidate) => candidate.path === sectionPath)
  return section?.roles.includes(role) ?? true
}
