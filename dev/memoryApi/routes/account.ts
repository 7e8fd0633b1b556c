import type {
  CategoryList,
  LoginInput,
  Profile,
  TokenPair,
  UserList,
} from '../../../src/services/api';
import { PASSWORD } from '../builders/account';
import { buildList, RouteError, type Routes } from '../routing';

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
  'GET /users': (_request, { users }): UserList => buildList(users),
  'GET /categories': (_request, { categories }): CategoryList => buildList(categories),
};
