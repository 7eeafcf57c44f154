import { endpoints, type EndpointName, type Project } from '@pestwork/core';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { callByName, type AnyCall, type ApiCall, type ApiReply } from '@/services/api/api-client';
import type { HttpTransport } from '@/services/api/http-transport';
import { toFailure, type Failure } from '@/services/failure';
import { signedInAccount, type AppThunk, type StoreContext } from './context';

export interface ServerRequest {
  name: EndpointName;
  call: AnyCall;
}

const baseQuery: BaseQueryFn<ServerRequest, unknown, Failure> = async ({ name, call }, { extra }) => {
  try {
    return { data: await callByName(signedInAccount(extra as StoreContext).link.api, name, call) };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

/** Data that is only shown with a connection. What must be readable offline lives in the sync services. */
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
  async (dispatch, _getState, { account }) => {
    dispatch(serverApi.util.invalidateTags(['server']));
    void account?.directory.refresh();
    if (projectId)
      await Promise.all([account?.directory.refreshProject(projectId), account?.pullParcels(projectId)]);
  };

const hasProject = (reply: unknown): reply is { project: Project } =>
  reply instanceof Object && 'project' in reply;

// Too frequent to refresh after, and it changes nothing that we keep.
const isQuiet = (name: EndpointName) => name === 'sendPosition' || endpoints[name].method === 'GET';

/** Calls an endpoint. After a write it resolves once the phone's copy shows the result. */
export const callServer =
  <Name extends EndpointName>(name: Name, call: ApiCall<Name>): AppThunk<Promise<ApiReply<Name>>> =>
  async (dispatch, _getState, context) => {
    const account = signedInAccount(context);
    const reply = await callByName(account.link.api, name, call);
    if (!isQuiet(name)) {
      const { projectId, userId } = call as { projectId?: string; userId?: string };
      const leaves = name === 'deleteProject' || (name === 'removeMember' && userId === account.userId);
      if (hasProject(reply)) account.directory.put(reply.project);
      if (leaves && projectId) account.closeProject(projectId);
      else await dispatch(refreshAfterWrite(projectId));
    }
    return reply as ApiReply<Name>;
  };

/** The signed-in account's HTTP transport, for the endpoints that deal in workbooks. */
export const openTransport = (): AppThunk<HttpTransport> => (_dispatch, _getState, context) =>
  signedInAccount(context).transport;
