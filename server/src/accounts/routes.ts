import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { signOut } from '../access/sessions';
import { route } from '../http/route';
import { clientBehind } from '../limits/client';
import { changePassword } from './passwords';
import { editProfile } from './profile';
import { signIn } from './sign-in';

export function accountRoutes(app: FastifyInstance) {
  const { hashing } = app.services;

  route(app, endpoints.signIn, (context, { body, request }) =>
    signIn({ ...context, hashing, client: clientBehind(request) }, body),
  );
  route(app, endpoints.changePassword, (context, { body, request }) =>
    changePassword({ ...context, hashing, client: clientBehind(request) }, body),
  );
  route(app, endpoints.signOut, signOut);
  route(app, endpoints.readProfile, ({ user }) => ({ user }));
  route(app, endpoints.editProfile, (context, { body }) => editProfile(context, body));
}
