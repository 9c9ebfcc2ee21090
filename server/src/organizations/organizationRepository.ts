import { randomUUID } from 'node:crypto'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import { createNotFoundError } from '../platform/errors.js'
import { updateRows } from '../platform/sql.js'
import { generateAdminPin, hashAdminPin } from './adminPin.js'
import type { Checklist, OrganizationProfile, OrganizationUpdate } from './organizationSchemas.js'
import {
  describeSubscription,
  type SubscriptionState,
  type SubscriptionStatus,
} from './subscription.js'

const ORGANIZATION_COLUMNS = `
  id, name, subscription_status AS subscriptionStatus,
  subscription_changed_at AS subscriptionChangedAt, accent_color AS accentColor,
  logo_media_id AS logoMediaId, alert_language AS alertLanguage,
  minimum_app_version AS minimumAppVersion, admin_pin AS adminPin,
  admin_pin_hash AS adminPinHash, created_at AS createdAt`

export interface OrganizationRecord extends SubscriptionState {
  id: string
  name: string
  accentColor: string | null
  logoMediaId: string | null
  alertLanguage: string
  minimumAppVersion: string | null
  adminPin: string
  adminPinHash: string
  createdAt: number
}

export function insertOrganization(
  database: Database,
  now: number,
  { name, subscriptionStatus }: { name: string; subscriptionStatus: SubscriptionStatus },
): string {
  const id = randomUUID()
  const adminPin = generateAdminPin()
  getStatement(
    database,
    `INSERT INTO organizations
       (id, name, subscription_status, subscription_changed_at, admin_pin, admin_pin_hash, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
  ).run(id, name, subscriptionStatus, now, adminPin, hashAdminPin(adminPin), now)
  return id
}

export function getOrganization(database: Database, id: string): OrganizationRecord {
  const organization = getStatement<OrganizationRecord>(
    database,
    `SELECT ${ORGANIZATION_COLUMNS} FROM organizations WHERE id = ?`,
  ).get(id)
  if (!organization) throw createNotFoundError('organization')
  return organization
}

export function listOrganizations(database: Database): OrganizationRecord[] {
  return getStatement<OrganizationRecord>(
    database,
    `SELECT ${ORGANIZATION_COLUMNS} FROM organizations ORDER BY name COLLATE NOCASE`,
  ).all()
}

export function getOrganizationUsage(
  database: Database,
  id: string,
): { displayCount: number; userCount: number } {
  return getRequiredRow(
    database,
    `SELECT
       (SELECT count(credential_hash) FROM displays WHERE organization_id = :id) AS displayCount,
       (SELECT count(*) FROM users WHERE organization_id = :id) AS userCount`,
    { id },
  )
}

export function updateOrganization(
  database: Database,
  id: string,
  update: OrganizationUpdate,
): void {
  updateRows(database, 'organizations', [id], {
    name: update.name,
    accent_color: update.accentColor,
    logo_media_id: update.logoMediaId,
    alert_language: update.alertLanguage,
    minimum_app_version: update.minimumAppVersion,
    admin_pin: update.adminPin,
    admin_pin_hash: update.adminPin && hashAdminPin(update.adminPin),
  })
}

/** Returns whether the status changed. Setting past_due again does not extend the grace period. */
export function updateSubscriptionStatus(
  database: Database,
  now: number,
  id: string,
  status: SubscriptionStatus,
): boolean {
  const { changes } = getStatement(
    database,
    `UPDATE organizations SET subscription_status = :status, subscription_changed_at = :now
     WHERE id = :id AND subscription_status != :status`,
  ).run({ id, status, now })
  return changes > 0
}

export function hasImage(database: Database, organizationId: string, mediaId: string): boolean {
  const sql = `SELECT 1 FROM media_assets WHERE organization_id = ? AND id = ? AND kind = 'image'`
  return getStatement(database, sql).get(organizationId, mediaId) !== undefined
}

export function getChecklist(database: Database, id: string): Checklist {
  const hasRow = (source: string): boolean =>
    getStatement(database, `SELECT 1 FROM ${source} LIMIT 1`).get(id) !== undefined
  return {
    hasDisplay: hasRow('displays WHERE organization_id = ?'),
    hasPlaylist: hasRow('playlists WHERE organization_id = ?'),
    hasAlertProvider: hasRow('alert_providers WHERE organization_id = ?'),
    hasDrill: hasRow('alerts WHERE organization_id = ? AND is_exercise = 1'),
  }
}

export function toOrganizationProfile(
  organization: OrganizationRecord,
  now: number,
): OrganizationProfile {
  const { id, name, accentColor, logoMediaId } = organization
  return {
    id,
    name,
    accentColor,
    logoMediaId,
    subscription: describeSubscription(organization, now),
  }
}
