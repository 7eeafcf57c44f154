import { endpoints, Refusal, type EndpointName, type Project } from '@pestwork/core';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { callByName, type AnyCall, type ApiCall, type ApiReply } from '@/services/api/api-client';
import { toFailure, type Failure } from '@/services/failure';
import { signedInAccount, type Account, type AppThunk, type StoreContext } from './context';
import { sendNow } from './holds';
import { keepIfOwnerAct } from './owner-acts';
import { pullParcels } from './parcels';
import { closeProject, keepProjects, refreshProject, refreshProjects } from './projects';
import { exitChosen, projectWritten, type ChosenExit } from './slices/projects';

export interface ServerRequest {
  name: EndpointName;
  call: AnyCall;
}

const baseQuery: BaseQueryFn<ServerRequest, unknown, Failure> = async ({ name, call }, { extra }) => {
  try {
    return { data: await callByName(signedInAccount(extra as StoreContext).api, name, call) };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

/** Data that is only shown with a connection. What must be readable offline has a slice of its own. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes: ['server'],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    read: build.query<unknown, ServerRequest>({ query: (request) => request, providesTags: ['server'] }),
  }),
});

/** Fetches again whatever a write may have changed. Never rejects. */
export const refreshAfterWrite =
  (projectId?: string): AppThunk =>
  async (dispatch) => {
    dispatch(serverApi.util.invalidateTags(['server']));
    void dispatch(refreshProjects());
    if (projectId) await Promise.all([dispatch(refreshProject(projectId)), dispatch(pullParcels(projectId))]);
  };

const hasProject = (reply: unknown): reply is { project: Project } =>
  reply instanceof Object && 'project' in reply;

const quietWrites: EndpointName[] = ['sendPosition', 'withdrawPosition', 'previewJoin'];

/** It changes nothing that we keep. */
const isQuiet = (name: EndpointName, call: AnyCall) =>
  endpoints[name].method === 'GET' ||
  quietWrites.includes(name) ||
  (name === 'importParcels' && !(call as ApiCall<typeof name>).form?.commit);

function exitBy(account: Account, name: EndpointName, { userId }: AnyCall): ChosenExit | undefined {
  if (name === 'deleteProject') return 'deleted';
  return name === 'removeMember' && userId === account.userId ? 'left' : undefined;
}

/** Calls an endpoint. After a write it resolves once the phone's copy shows the result. */
export const callServer =
  <Name extends EndpointName>(name: Name, call: ApiCall<Name>): AppThunk<Promise<ApiReply<Name>>> =>
  async (dispatch, _getState, context) => {
    const account = signedInAccount(context);
    const send = () => callByName(account.api, name, call) as Promise<ApiReply<Name>>;
    if (isQuiet(name, call)) return send();

    // What the user did a moment earlier must arrive earlier.
    if (account.holdTimers.size > 0) await sendNow(account);

    const { projectId = '' } = call as { projectId?: string };
    const exit = exitBy(account, name, call);
    // Noted first, since a poll may meet the closed project before the reply comes, or in its place.
    if (exit) account.dispatch(exitChosen({ projectId, exit }));
    const reply = await send().catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      // This is what a repeat meets after a lost reply.
      const wasDone = exit
        ? error.code === 'not_member'
        : name === 'removeParcel' && error.code === 'not_found';
      if (wasDone) return undefined as ApiReply<Name>;
      if (exit) account.dispatch(exitChosen({ projectId, exit: undefined }));
      throw error;
    });

    if (hasProject(reply)) keepProjects(account, projectWritten(reply.project));
    await keepIfOwnerAct(account, name, call, reply);
    await (exit ? closeProject(account, projectId) : dispatch(refreshAfterWrite(projectId)));
    return reply;
  };
