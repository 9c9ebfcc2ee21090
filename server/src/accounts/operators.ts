import { createAccountLink, type AccountLinkContext } from './accountLinks.js'
import { emailSchema, type AccountLink } from './accountSchemas.js'
import { findUserByEmail, insertUser } from './userRepository.js'

/** Invites an operator. For an existing operator, the link resets the password. */
export function createOperatorLink(context: AccountLinkContext, typedEmail: string): AccountLink {
  const { database, clock } = context
  const email = emailSchema.safeParse(typedEmail).data
  if (!email) throw new Error(`EMAIL must be an email address, got "${typedEmail}"`)
  const user =
    findUserByEmail(database, email) ??
    insertUser(database, clock.now(), {
      email,
      role: 'operator',
      organizationId: null,
      locations: [],
    })
  if (user.role !== 'operator') throw new Error(`${email} already has the role ${user.role}`)
  return createAccountLink(context, user, null)
}
