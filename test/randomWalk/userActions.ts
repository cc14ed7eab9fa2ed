import assert from 'node:assert/strict';
import { EMPTY_USER_DATA } from '../../src/db/database';
import { decodeActionTarget } from '../../src/domain/reminders/actionTarget';
import {
  pauseSession,
  resumeSession,
  skipPhase,
  stopSession,
} from '../../src/domain/special/session';
import { listOccurrenceTimeline } from '../../src/domain/tasks/occurrenceTimeline';
import { toWallTime } from '../../src/domain/time/wallTime';
import { selectTime } from '../../src/redux/slices/clockSlice';
import {
  createBackupText,
  readBackupText,
  replaceUserData,
  wipeAllData,
} from '../../src/redux/thunks/backup';
import { saveCountdown } from '../../src/redux/thunks/countdowns';
import {
  deleteRecord,
  type RecordThunk,
  saveDraft,
  undoChange,
} from '../../src/redux/thunks/records';
import {
  recordReview,
  restartMemoryItem,
  saveMemoryItem,
} from '../../src/redux/thunks/reviews';
import { startPlan, updateSession } from '../../src/redux/thunks/sessions';
import { updateSettings } from '../../src/redux/thunks/settings';
import {
  completeTask,
  reactivateTask,
  saveTask,
  settleOccurrence,
  switchTask,
} from '../../src/redux/thunks/tasks';
import { buildPlan } from '../../src/domain/special/planDraft';
import { ACTIONS_BY_CATEGORY } from '../../src/services/reminders/ReminderScheduler';
import type { CollectionName } from '../../src/types/userData';
import { COLLECTION_NAMES } from './ConfirmedData';
import {
  drawCountdownDraft,
  drawItemDraft,
  drawPlanDraft,
  drawSettingsChange,
  drawTaskDraft,
} from './randomDrafts';
import type { Walk } from './Walk';

type EditThunk = RecordThunk<CollectionName>;

const drawSave = ({ app, random }: Walk): EditThunk => {
  const { now, zone } = selectTime(app.getState());
  const wallNow = toWallTime(now, zone);
  return random.drawItem([
    () => saveTask(drawTaskDraft(random, wallNow)),
    () => saveTask(drawTaskDraft(random, wallNow)),
    () => saveMemoryItem(drawItemDraft(random, wallNow)),
    () => saveCountdown(drawCountdownDraft(random, wallNow)),
    () => saveDraft('specialPlans', drawPlanDraft(random), buildPlan),
  ])();
};

const drawTaskEdit = ({ app, random }: Walk): EditThunk | undefined => {
  const task = random.drawItem(app.getState().tasks);
  if (!task) {
    return undefined;
  }
  const outcome = random.drawItem(['done', 'skipped', 'snoozed'] as const);
  return random.drawItem([
    completeTask(task.id),
    reactivateTask(task.id),
    switchTask(task.id, !task.enabled),
    ...listOccurrenceTimeline(task, 3, selectTime(app.getState())).map(
      ({ occurrenceAt }) => settleOccurrence(task.id, occurrenceAt, outcome),
    ),
  ]);
};

const drawReview = ({ app, random }: Walk): EditThunk | undefined => {
  const item = random.drawItem(app.getState().memoryItems);
  if (item?.state === 'finished') {
    return restartMemoryItem(item.id);
  }
  const result = random.drawBoolean(0.8) ? 'reviewed' : 'forgot';
  return item && recordReview(item.id, item.nextDueAt, result);
};

const drawDeletion = ({ app, random }: Walk): EditThunk | undefined => {
  const collection = random.drawItem(COLLECTION_NAMES);
  const record = random.drawItem<{ id: string }>(app.getState()[collection]);
  return record && deleteRecord(collection, record.id);
};

const drawUndo = ({ lastChange }: Walk): EditThunk | undefined =>
  lastChange && undoChange(lastChange);

const editRecord = async (walk: Walk) => {
  const drawEdit = walk.random.drawItem([
    drawSave,
    drawSave,
    drawSave,
    drawTaskEdit,
    drawReview,
    drawDeletion,
    drawUndo,
  ]);
  const result = await walk.attemptChange(drawEdit(walk) ?? drawSave(walk));
  if (result) {
    const { collection, id, after } = result.value;
    walk.confirmed.setValue(`${collection}:${id}`, after);
    walk.lastChange = result.value;
  }
};

const editRecordsAtOnce = (walk: Walk) =>
  Promise.all([editRecord(walk), editRecord(walk), editRecord(walk)]);

const changeSettings = async (walk: Walk) => {
  const changes = drawSettingsChange(walk.random);
  const expected = { ...walk.app.getState().settings, ...changes };
  if (await walk.attemptChange(updateSettings(changes))) {
    walk.confirmed.setValue('settings', expected);
  }
};

const controlRun = async (walk: Walk) => {
  const { sessions, specialPlans } = walk.app.getState();
  const plan = walk.random.drawItem(specialPlans);
  const control = walk.random.drawItem([
    pauseSession,
    resumeSession,
    skipPhase,
    stopSession,
  ]);
  const result = await walk.attemptChange(
    plan && !sessions.active ? startPlan(plan) : updateSession(control),
  );
  if (result) {
    walk.confirmed.sessionIds.add(result.value.id);
  }
};

/** A press has no result, so the record that its process holds afterwards counts as confirmed. */
export const pressNotificationButton = async (walk: Walk) => {
  const { app, random } = walk;
  const notification = random.drawItem(
    app.phone.scheduler.fired
      .slice(-10)
      .filter(({ actionCategory }) => actionCategory),
  );
  if (!notification) {
    return;
  }
  const { actionCategory, actionTarget } = notification;
  const press = app.phone.pressNotificationButton(
    notification,
    random.drawItem(ACTIONS_BY_CATEGORY[actionCategory]),
  );
  const { store } = app;
  await walk.awaitUnlessKilled(press);
  walk.countEvent('buttonPress');
  const collection = actionCategory === 'task' ? 'tasks' : 'memoryItems';
  const { recordId } = decodeActionTarget(actionTarget);
  const record = store.getState()[collection].find(({ id }) => id === recordId);
  if (record) {
    walk.confirmed.setValue(`${collection}:${recordId}`, record);
  }
};

const exportOrImport = async (walk: Walk) => {
  if (walk.backupText === null || walk.random.drawBoolean()) {
    const text = await walk.awaitUnlessKilled(
      walk.app.store.dispatch(createBackupText()),
    );
    walk.backupText = text?.ok ? text.value : walk.backupText;
    return;
  }
  const backup = walk.app.store.dispatch(readBackupText(walk.backupText));
  assert.ok(
    backup.ok,
    `The app refused its own export: ${JSON.stringify(backup)}`,
  );
  if (await walk.attemptChange(replaceUserData(backup.value))) {
    walk.confirmed.replaceAll(backup.value);
  }
};

/** A wipe that fails in a later step has still removed the records. */
const wipeData = async (walk: Walk) => {
  const { store } = walk.app;
  await walk.attemptChange(wipeAllData());
  const state = store.getState();
  const isWiped =
    state.sessions.finished === EMPTY_USER_DATA.finishedSessions &&
    state.sessions.active === null &&
    [...COLLECTION_NAMES, 'settings'].every(
      name => state[name] === EMPTY_USER_DATA[name],
    );
  if (isWiped) {
    walk.confirmed.replaceAll(EMPTY_USER_DATA);
  }
};

/** Each action appears as often as its weight. */
export const USER_ACTIONS: ((walk: Walk) => Promise<unknown>)[] = [
  ...Array(130).fill(editRecord),
  ...Array(15).fill(editRecordsAtOnce),
  ...Array(20).fill(pressNotificationButton),
  ...Array(20).fill(controlRun),
  ...Array(10).fill(changeSettings),
  ...Array(4).fill(exportOrImport),
  wipeData,
];
