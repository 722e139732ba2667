import type { Kysely } from 'kysely';
import { key, orElse, partOf, required, unique } from './columns.js';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('notes')
    .addColumn('key', 'text', key)
    .addColumn('value', 'text', required)
    .execute();

  await schema
    .createTable('workers')
    .addColumn('id', 'text', key)
    .addColumn('seenAt', 'bigint', required)
    .execute();

  await schema
    .createTable('jobs')
    .addColumn('id', 'text', key)
    .addColumn('kind', 'text', required)
    .addColumn('lane', 'text', required)
    .addColumn('scope', 'text')
    .addColumn('payload', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('tries', 'integer', required)
    .addColumn('workerId', 'text')
    .addColumn('lease', 'text')
    .execute();
  await schema
    .createIndex('jobsByTurn')
    .on('jobs')
    .columns(['workerId', 'lane', 'dueAt'])
    .execute();
  await schema.createIndex('jobsByScope').on('jobs').columns(['scope']).execute();

  await schema
    .createTable('rateLimits')
    .addColumn('key', 'text', key)
    .addColumn('used', 'integer', required)
    .addColumn('resetAt', 'bigint', required)
    .execute();

  await schema
    .createTable('signInCodes')
    .addColumn('email', 'text', key)
    .addColumn('codeHash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('authSubject', 'text', unique)
    .addColumn('displayName', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('tokenHash', 'text', unique)
    .addColumn('lastUsedAt', 'bigint', required)
    .execute();

  await schema
    .createTable('devices')
    .addColumn('id', 'text', key)
    .addColumn('sessionId', 'text', column => partOf('sessions')(column).unique())
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('pushToken', 'text', unique)
    .addColumn('platform', 'text', required)
    .execute();
  await schema.createIndex('devicesByUser').on('devices').columns(['userId']).execute();

  await schema
    .createTable('watches')
    .addColumn('id', 'text', key)
    .addColumn('imei', 'text', unique)
    .addColumn('shortId', 'text', unique)
    .addColumn('pairingCodeHash', 'text', required)
    .addColumn('planStatus', 'text', required)
    .addColumn('pairedAt', 'bigint')
    .addColumn('wearerName', 'text', orElse(''))
    .addColumn('phoneNumber', 'text', orElse(''))
    .addColumn('timeZone', 'text', orElse('UTC'))
    .addColumn('lowBatteryPct', 'integer', orElse(20))
    .addColumn('batteryPct', 'integer')
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('poweredOffAt', 'bigint')
    .addColumn('connectionId', 'text')
    .addColumn('connectionWorkerId', 'text')
    .addColumn('flags', 'text', orElse(''))
    .addColumn('flagsAt', 'bigint')
    .addColumn('fallRequested', 'text', orElse('medium'))
    .addColumn('fallConfirmed', 'text')
    .addColumn('fallStatus', 'text', orElse('pending'))
    .execute();

  await schema
    .createTable('memberships')
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('role', 'text', required)
    .addColumn('joinedAt', 'bigint', required)
    .addPrimaryKeyConstraint('membershipsKey', ['watchId', 'userId'])
    .execute();
  await schema.createIndex('membershipsByUser').on('memberships').columns(['userId']).execute();

  await schema
    .createTable('invites')
    .addColumn('codeHash', 'text', key)
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('createdBy', 'text', partOf('users'))
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('usedBy', 'text')
    .execute();
  await schema.createIndex('invitesByWatch').on('invites').columns(['watchId']).execute();

  await schema
    .createTable('contacts')
    .addColumn('id', 'text', key)
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('name', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('order', 'integer', required)
    .addUniqueConstraint('contactsByPhone', ['watchId', 'phone'])
    .execute();

  await schema
    .createTable('positions')
    .addColumn('id', 'text', required)
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('recordedAt', 'bigint', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('accuracyM', 'integer', required)
    .addColumn('source', 'text', required)
    .addColumn('address', 'text')
    .addPrimaryKeyConstraint('positionsKey', ['watchId', 'recordedAt'])
    .execute();

  await schema
    .createTable('watchEvents')
    .addColumn('id', 'text', key)
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('at', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('text', 'text', required)
    .execute();
  await schema
    .createIndex('watchEventsByTime')
    .on('watchEvents')
    .columns(['watchId', 'at'])
    .execute();

  await schema
    .createTable('alerts')
    .addColumn('id', 'text', key)
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('type', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('slot', 'text')
    .addColumn('startedAt', 'bigint', required)
    .addColumn('raisedAt', 'bigint', required)
    .addColumn('lastAlarmAt', 'bigint', required)
    .addColumn('lastAlarmPushAt', 'bigint', required)
    .addColumn('escalatesAt', 'bigint')
    .addColumn('callsEndedAt', 'bigint')
    .addColumn('round', 'integer', required)
    .addColumn('claimedBy', 'text')
    .addColumn('claimedAt', 'bigint')
    .addColumn('resolvedBy', 'text')
    .addColumn('resolvedAt', 'bigint')
    .addColumn('positionId', 'text')
    .addColumn('fallLevel', 'text')
    .addColumn('fallOutcome', 'text')
    .addUniqueConstraint('oneUnresolvedAlertPerSlot', ['watchId', 'slot'])
    .execute();
  await schema.createIndex('alertsByTime').on('alerts').columns(['watchId', 'startedAt']).execute();

  await schema
    .createTable('timelineLines')
    .addColumn('alertId', 'text', partOf('alerts'))
    .addColumn('number', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('tone', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('detail', 'text')
    .addPrimaryKeyConstraint('timelineLinesKey', ['alertId', 'number'])
    .execute();

  await schema
    .createTable('escalationSteps')
    .addColumn('id', 'text', key)
    .addColumn('alertId', 'text', partOf('alerts'))
    .addColumn('number', 'integer', required)
    .addColumn('round', 'integer', required)
    .addColumn('contactId', 'text', required)
    .addColumn('contactName', 'text', required)
    .addColumn('contactPhone', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('note', 'text')
    .addColumn('at', 'bigint', required)
    .addColumn('startedAt', 'bigint')
    .addUniqueConstraint('escalationStepsInOrder', ['alertId', 'number'])
    .execute();

  await schema
    .createTable('pushes')
    .addColumn('id', 'text', required)
    .addColumn('sessionId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('watchId', 'text', required)
    .addColumn('alertId', 'text')
    .addColumn('alertType', 'text')
    .addColumn('subject', 'text', required)
    .addColumn('priority', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('opens', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('confirmedAt', 'bigint')
    .addPrimaryKeyConstraint('pushesKey', ['id', 'sessionId'])
    .execute();
  await schema.createIndex('pushesByAlert').on('pushes').columns(['watchId', 'alertId']).execute();
  await schema
    .createIndex('pushesByPhone')
    .on('pushes')
    .columns(['sessionId', 'expiresAt'])
    .execute();
}
