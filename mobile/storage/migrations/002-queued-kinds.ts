const FIRST_FIELDS = [
  ...['id', 'code', 'address', 'areaM2', 'lat', 'lng', 'polygonWkt', 'assigneeId', 'status', 'statusReason'],
  ...['note', 'completedAt', 'completedBy', 'aircraftId', 'updatedBy', 'updatedAt', 'version'],
];

export const queuedKinds = {
  change: ({ payload, outcome, ...change }: { payload: object; outcome?: { work: object | null } }) => ({
    ...change,
    payload: { ...payload, kind: 'status_change' },
    outcome: outcome && { ...outcome, work: outcome.work && { ...outcome.work, noteBy: null, noteAt: null } },
  }),

  header: (header: { chunks: number[] }) => ({
    ...header,
    stamps: Object.fromEntries(header.chunks.map((chunk) => [chunk, ''])),
  }),

  chunk: (rows: unknown[]) => ({ stamp: '', fields: FIRST_FIELDS, rows }),

  // The count is an upper bound until the list is fetched again.
  projects: (known: { projects: { parcelCount: number; percentCompleted: number }[] }) => ({
    ...known,
    deletedProjects: [],
    projects: known.projects.map((project) => ({
      ...project,
      toDecide: 0,
      unfinishedCount: project.percentCompleted < 100 ? project.parcelCount : 0,
    })),
  }),
};
