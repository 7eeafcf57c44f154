/** What one account or one client address may take of a server that it shares with other crews. */
export const fairShares = {
  requestBytes: 2 * 1024 * 1024,
  itemsPerRequest: 50_000,
  valuesPerRequest: 200_000,
  sentMbPerAccountADay: 200,
  signInsPerAccount: 100,
  projectsPerAccount: 1000,
  storageMbPerAccount: 500,
  addedMbPerAccountADay: 1000,
  heavyJobsPerAccount: 10,
  signUpsPerAddressAnHour: 100,
  passwordChecksPerAddress: 100,
  invitationsToOnePerson: 20,
  invitationsPerProject: 500,
  invitationsShown: 30,
} as const;
