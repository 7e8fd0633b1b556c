import { randomUUID } from 'node:crypto';
import type {
  Assignment,
  AssignmentList,
  Order,
  OrderInput,
  Relation,
  RelationInput,
  Series,
  SeriesInput,
  TokenPair,
  UserList,
  WorkObject,
} from '../../src/services/api';
import { requestJson, type Login } from './devServer';

export interface Customer {
  relation: Relation;
  object: WorkObject;
  order: Order;
}

/** An empty company, with functions that arrange its data through the API as its admin. */
export class TestCompany {
  private accessToken: string | undefined;

  private constructor(
    readonly admin: Required<Login>,
    readonly employee: Required<Login>,
  ) {}

  static async create(country: 'NL' | 'BE' = 'NL'): Promise<TestCompany> {
    const { admin, employee } = await requestJson<TestCompany>('POST', '/dev/companies', {
      country,
    });
    const company = new TestCompany(admin, employee);
    await company.renewToken();
    return company;
  }

  /** For a company that a test has created through the sign-up page. */
  static async connect(admin: Login, employee: Login): Promise<TestCompany> {
    const { accessToken } = await requestJson<TokenPair>('POST', '/auth/login', admin);
    const { items } = await requestJson<UserList>('GET', '/users', undefined, accessToken);
    const addId = (login: Login) => ({
      ...login,
      id: String(items.find(({ email }) => email === login.email)?.id),
    });
    const company = new TestCompany(addId(admin), addId(employee));
    company.accessToken = accessToken;
    return company;
  }

  /** Needed after a test moves the server's clock past the access token's expiry. */
  async renewToken(): Promise<void> {
    this.accessToken = (
      await requestJson<TokenPair>('POST', '/auth/login', this.admin)
    ).accessToken;
  }

  sendRequest<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    return requestJson(method, path, body, this.accessToken);
  }

  /** Creates a relation with a unique e-mail address, an object, and an order of € 40 plus 21% VAT. */
  async createCustomer(
    relationFields: Partial<RelationInput> = {},
    orderFields: Partial<OrderInput> = {},
  ): Promise<Customer> {
    const relation = await this.sendRequest<Relation>('POST', '/relations', {
      name: 'Fam. Mulder',
      street: 'Kerkstraat 5',
      postcode: '8011 AB',
      city: 'Zwolle',
      email: `${randomUUID().slice(0, 8)}@example.com`,
      ...relationFields,
    });
    const object = await this.sendRequest<WorkObject>('POST', '/objects', {
      relationId: relation.id,
      label: 'House',
    });
    const order = await this.sendRequest<Order>('POST', '/orders', {
      objectId: object.id,
      description: 'Windows, outside',
      amountCents: 4000,
      ...orderFields,
    });
    return { relation, object, order };
  }

  /** Creates a series for the employee; without a recurrence it is one assignment on startDate. */
  createSeries(
    customer: Customer,
    fields: Partial<SeriesInput> & { startDate: string },
  ): Promise<Series> {
    return this.sendRequest('POST', '/series', {
      objectId: customer.object.id,
      orderIds: [customer.order.id],
      employeeId: this.employee.id,
      recurrence: 'none',
      minutes: 30,
      ...fields,
    });
  }

  async createDoneAssignment(customer: Customer, date: string): Promise<Assignment> {
    const series = await this.createSeries(customer, { startDate: date });
    const assignment = (await this.listAssignments(date, date)).find(
      ({ seriesId }) => seriesId === series.id,
    );
    return this.sendRequest('PATCH', `/assignments/${assignment?.id}`, { status: 'done' });
  }

  async listAssignments(from: string, to: string): Promise<Assignment[]> {
    return (await this.sendRequest<AssignmentList>('GET', `/assignments?from=${from}&to=${to}`))
      .items;
  }
}
