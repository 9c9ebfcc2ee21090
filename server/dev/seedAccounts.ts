import { hashPassword } from '../src/accounts/passwords.js'
import { insertUser, updateUser } from '../src/accounts/userRepository.js'
import {
  insertOrganization,
  updateOrganization,
} from '../src/organizations/organizationRepository.js'
import type { ServerContext } from '../src/platform/context.js'
import { getStatement, type Database } from '../src/platform/database.js'
import type { OrganizationUser, Role } from '../src/platform/principals.js'

export const DEMO_PASSWORD = 'hallbeam-demo'
const DEMO_ADMIN_PIN = '246810'
const DEMO_ORGANIZATION_NAME = 'Lincoln Schools'
const DEMO_ADMINISTRATOR = { email: 'admin@example.edu', name: 'IT Administrator' }

const OTHER_DEMO_USERS: { email: string; name: string; role: Role; locations?: string[] }[] = [
  { email: 'editor@example.edu', name: 'Communications Office', role: 'editor' },
  {
    email: 'alerts@example.edu',
    name: 'Safety Office',
    role: 'alert_sender',
    locations: ['Main Building'],
  },
  { email: 'operator@example.edu', name: 'Server Operator', role: 'operator' },
]

export function findDemoOrganizationId(database: Database): string | undefined {
  const sql = 'SELECT id FROM organizations ORDER BY rowid LIMIT 1'
  return getStatement<{ id: string }>(database, sql).get()?.id
}

/** Creates the demo organization and its test logins, and returns the administrator. */
export async function seedAccounts({ database, clock }: ServerContext): Promise<OrganizationUser> {
  const passwordHash = await hashPassword(DEMO_PASSWORD)
  return database.transaction(() => {
    const organizationId = insertOrganization(database, clock.now(), {
      name: DEMO_ORGANIZATION_NAME,
      subscriptionStatus: 'active',
    })
    updateOrganization(database, organizationId, { adminPin: DEMO_ADMIN_PIN })

    function insertDemoUser(user: (typeof OTHER_DEMO_USERS)[number]): string {
      const { id } = insertUser(database, clock.now(), {
        locations: [],
        ...user,
        organizationId: user.role === 'operator' ? null : organizationId,
      })
      updateUser(database, id, { passwordHash })
      return id
    }

    const administrator = { ...DEMO_ADMINISTRATOR, role: 'administrator' as const, locations: [] }
    const id = insertDemoUser(administrator)
    OTHER_DEMO_USERS.forEach(insertDemoUser)
    return { ...administrator, id, organizationId }
  })()
}
