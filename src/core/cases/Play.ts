/** Starting, advancing and repairing a run. */

import type { Story } from '@core/models/Case';
import type { PathStep, Run } from '@core/models/Run';

import { followPath } from './Trail';

export type RunStamp = Pick<Run, 'id' | 'startedAt'>;

/** A run that has already taken `path`: none for a fresh start, the earlier steps for a replay. */
export function startRun(story: Story, stamp: RunStamp, path: readonly PathStep[] = []): Run {
  const { steps, node, meters } = followPath(story, path);
  return {
    id: stamp.id,
    startedAt: stamp.startedAt,
    caseId: story.def.id,
    caseVersion: story.def.version,
    currentNodeId: node.id,
    path: path.slice(0, steps.length),
    ...meters,
    status: node.endingId === null ? 'active' : 'ended',
    endingId: node.endingId,
  };
}

/** A step names the scene it answers, so a repeated tap changes nothing and returns the same run. */
export function takeStep(story: Story, run: Run, step: PathStep): Run {
  if (run.status === 'ended' || step.nodeId !== run.currentNodeId) return run;
  return startRun(story, run, [...run.path, step]);
}

/**
 * Keeps a run as far as its path still exists after a content update, and returns the same run
 * when nothing has changed. It stops on a scene that the learner really stood on, so an update
 * never carries anyone into a scene or an ending that they did not choose.
 */
export function repairRun(story: Story, run: Run): Run {
  const { steps, node } = followPath(story, run.path);
  const stoodOn = run.path[steps.length]?.nodeId ?? run.currentNodeId;
  const arrived = node.id === stoodOn && (node.endingId === null || node.endingId === run.endingId);
  const whole = arrived && steps.length === run.path.length;
  if (whole && run.caseVersion === story.def.version) return run;
  const kept = arrived ? steps.length : Math.max(0, steps.length - 1);
  return startRun(story, run, run.path.slice(0, kept));
}
