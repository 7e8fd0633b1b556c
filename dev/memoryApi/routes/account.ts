import type {
  CategoryList,
  Company,
  LoginInput,
  Logo,
  OpenWork,
  Profile,
  TokenPair,
  User,
  UserInput,
  UserList,
} from '../../../src/services/api';
import { buildUser, PASSWORD } from '../builders/account';
import { addEntity, buildList, findById, RouteError, type Routes } from '../routing';

const REFRESH_TOKEN = 'refresh-1';

export const accountRoutes: Routes = {
  'POST /auth/login': ({ body }, { profile, accessToken }): TokenPair => {
    const { email, password } = body as LoginInput;
    if (email !== profile.email) {
      throw new RouteError(401, 'unknown_account');
    }
    if (password !== PASSWORD) {
      throw new RouteError(401, 'bad_credentials');
    }
    return { accessToken, refreshToken: REFRESH_TOKEN };
  },
  'POST /auth/refresh': (_request, { accessToken }): TokenPair => ({
    accessToken,
    refreshToken: REFRESH_TOKEN,
  }),
  'POST /auth/logout': () => undefined,
  'GET /me': (_request, { profile }): Profile => profile,
  'PATCH /me': ({ body }, fixtures): Profile =>
    (fixtures.profile = { ...fixtures.profile, ...(body as Partial<Profile>) }),
  'GET /company': (_request, { company }): Company => company,
  'PATCH /company': ({ body }, { company }): Company => Object.assign(company, body),
  'GET /company/logo': (): Logo => ({ jpeg: null }),
  'GET /users': (_request, { users }): UserList => buildList(users),
  'POST /users': ({ body }, { users }): User =>
    addEntity(
      users,
      buildUser({ ...(body as UserInput), id: `invited-${users.length}`, invitationPending: true }),
    ),
  'GET /users/:id': ({ id }, { users }): User => findById(users, id),
  'GET /users/:id/open-work': ({ id }, { assignments }): OpenWork => ({
    assignmentCount: assignments.filter(({ employeeId }) => employeeId === id).length,
    seriesCount: 0,
  }),
  'POST /users/:id/deactivate': ({ id }, { users }): User =>
    Object.assign(findById(users, id), { active: false }),
  'GET /categories': (_request, { categories }): CategoryList => buildList(categories),
};
