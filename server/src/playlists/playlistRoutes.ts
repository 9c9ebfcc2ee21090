import { z } from 'zod'
import { findMediaAssets } from '../media/mediaRepository.js'
import { deletionQuerySchema, SIGNAGE_ROLES } from '../media/signageAccess.js'
import type { ServerContext } from '../platform/context.js'
import { defineRoute, type Route } from '../platform/route.js'
import { listDisplayAssignments } from './assignmentRepository.js'
import { changeAssignments } from './changeAssignments.js'
import { listMediaIds } from './itemMedia.js'
import { listPlaylistSummaries } from './playlistRepository.js'
import {
  assignmentChangeSchema,
  displayAssignmentSchema,
  playlistInputSchema,
  playlistListSchema,
  playlistParamsSchema,
  playlistSchema,
  playlistUpdateSchema,
} from './playlistSchemas.js'
import { createPlaylist, deletePlaylist, getPlaylist, updatePlaylist } from './playlistService.js'

// Fits the longest playlist with the longest fields, in a script of three bytes a character.
const PLAYLIST_BODY_LIMIT_BYTES = 3 * 1024 ** 2
const ASSIGNMENT_BODY_LIMIT_BYTES = 1024 ** 2

export function createPlaylistRoutes(context: ServerContext): Route[] {
  const { database } = context
  return [
    defineRoute({
      method: 'get',
      path: '/admin/playlists',
      operationId: 'listPlaylists',
      summary: 'List every playlist by name',
      access: SIGNAGE_ROLES,
      response: playlistListSchema,
      handle({ user: { organizationId } }) {
        const playlists = listPlaylistSummaries(database, organizationId)
        const mediaIds = listMediaIds(playlists.flatMap(({ firstItem }) => firstItem ?? []))
        return { playlists, media: findMediaAssets(database, organizationId, mediaIds) }
      },
    }),

    defineRoute({
      method: 'post',
      path: '/admin/playlists',
      operationId: 'createPlaylist',
      summary: 'Create a playlist',
      access: SIGNAGE_ROLES,
      body: playlistInputSchema,
      bodyLimitBytes: PLAYLIST_BODY_LIMIT_BYTES,
      status: 201,
      response: playlistSchema,
      errors: { 409: 'The organization has the maximum number of playlists' },
      handle: ({ user, body }) => createPlaylist(context, user, body),
    }),

    defineRoute({
      method: 'get',
      path: '/admin/playlists/:playlistId',
      operationId: 'getPlaylist',
      summary: 'Read a playlist with its items and their files',
      access: SIGNAGE_ROLES,
      params: playlistParamsSchema,
      response: playlistSchema,
      handle: ({ user, params }) => getPlaylist(database, user.organizationId, params.playlistId),
    }),

    defineRoute({
      method: 'put',
      path: '/admin/playlists/:playlistId',
      operationId: 'updatePlaylist',
      summary: 'Replace the name and the items of a playlist',
      access: SIGNAGE_ROLES,
      params: playlistParamsSchema,
      body: playlistUpdateSchema,
      bodyLimitBytes: PLAYLIST_BODY_LIMIT_BYTES,
      response: playlistSchema,
      errors: { 409: '`revision` is out of date; `details.revision` is the current one' },
      handle: ({ user, params, body }) => updatePlaylist(context, user, params.playlistId, body),
    }),

    defineRoute({
      method: 'delete',
      path: '/admin/playlists/:playlistId',
      operationId: 'deletePlaylist',
      summary: 'Delete a playlist; `force` also unassigns it from its displays',
      access: SIGNAGE_ROLES,
      params: playlistParamsSchema,
      query: deletionQuerySchema,
      errors: { 409: 'The playlist is assigned; `details.displays` says where' },
      handle: ({ user, params, query }) =>
        deletePlaylist(context, user, params.playlistId, { force: query.force === 'true' }),
    }),

    defineRoute({
      method: 'post',
      path: '/admin/playlists/:playlistId/assignments',
      operationId: 'changePlaylistAssignments',
      summary: 'Assign a playlist to displays, or unassign it',
      access: SIGNAGE_ROLES,
      params: playlistParamsSchema,
      body: assignmentChangeSchema,
      bodyLimitBytes: ASSIGNMENT_BODY_LIMIT_BYTES,
      handle: ({ user, params, body }) => changeAssignments(context, user, params.playlistId, body),
    }),

    defineRoute({
      method: 'get',
      path: '/admin/playlist-assignments',
      operationId: 'listPlaylistAssignments',
      summary: 'List every display by name, with its playlist',
      access: SIGNAGE_ROLES,
      response: z.object({ displays: z.array(displayAssignmentSchema) }),
      handle: ({ user }) => ({ displays: listDisplayAssignments(database, user.organizationId) }),
    }),
  ]
}
