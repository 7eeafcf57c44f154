import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { changePassword } from './passwords';
import { editProfile } from './profile';
import { signOut } from '../access/sessions';
import { signIn } from './sign-in';

export function accountRoutes(app: FastifyInstance) {
  const { passwordCost } = app.services;

  route(app, endpoints.signIn, (context, { body, request }) =>
    signIn({ ...context, passwordCost, clientAddress: request.ip }, body),
  );
  route(app, endpoints.changePassword, (context, { body, request }) =>
    changePassword({ ...context, passwordCost, clientAddress: request.ip }, body),
  );
  route(app, endpoints.signOut, signOut);
  route(app, endpoints.readProfile, ({ user }) => ({ user }));
  route(app, endpoints.editProfile, (context, { body }) => editProfile(context, body));
}
