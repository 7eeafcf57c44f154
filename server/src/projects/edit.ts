import { differsFrom, parseInput, projectDatesSchema, type BodyOf, type Endpoints } from '@pestwork/core';
import { logAction } from '../ledger/log';
import type { ProjectContext } from '../access/context';
import { findProject, updateProject } from './queries';
import { projectAsSeenBy } from './read';
import { writeProject } from '../ledger/project-write';

export const editProject = (context: ProjectContext, fields: BodyOf<Endpoints['editProject']>) =>
  writeProject(context, async (write) => {
    const { tx, projectId, now } = write;
    const before = await findProject(tx, projectId);
    if (differsFrom(before, fields)) {
      parseInput(projectDatesSchema, { ...before, ...fields });
      await updateProject(tx, projectId, { ...fields, updatedAt: now });
      await logAction(write, 'edit_project');
    }
    return projectAsSeenBy(tx, write);
  });
