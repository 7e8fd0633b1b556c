-- +goose Up
CREATE TABLE categories (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name       text NOT NULL,
    archived   boolean NOT NULL,
    UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX categories_name ON categories (company_id, lower(name)) WHERE NOT archived;

CREATE TABLE relations (
    id                   uuid PRIMARY KEY,
    company_id           uuid NOT NULL REFERENCES companies,
    kind                 text NOT NULL CHECK (kind IN ('client', 'customer')),
    name                 text NOT NULL,
    contact_person       text,
    street               text NOT NULL,
    postcode             text NOT NULL,
    city                 text NOT NULL,
    country              text NOT NULL,
    email                text,
    phone                text,
    vat_number           text,
    coc_number           text,
    announce_email       boolean NOT NULL,
    announce_sms         boolean NOT NULL,
    lead_days            integer CHECK (lead_days BETWEEN 1 AND 14),
    parent_client_id     uuid CHECK (parent_client_id <> id),
    pays_on_site         boolean NOT NULL,
    invoice_per_customer boolean NOT NULL,
    active               boolean NOT NULL,
    -- Name, contact, address and phone in lower case without accents. It starts with the name,
    -- so it is also the sort key.
    search_text          text COLLATE "C" NOT NULL,
    created_at           timestamptz NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, parent_client_id) REFERENCES relations (company_id, id)
);
CREATE INDEX relations_sort ON relations (company_id, search_text, id);
CREATE INDEX relations_parent_client ON relations (parent_client_id) WHERE parent_client_id IS NOT NULL;

CREATE TABLE objects (
    id               uuid PRIMARY KEY,
    company_id       uuid NOT NULL,
    relation_id      uuid NOT NULL,
    label            text NOT NULL,
    address          text NOT NULL,
    notes            text,
    -- Route order is (route_position, address_sort_key); NULL positions sort last.
    route_position   integer,
    address_sort_key text COLLATE "C" NOT NULL,
    archived         boolean NOT NULL,
    created_at       timestamptz NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, relation_id) REFERENCES relations (company_id, id) ON DELETE CASCADE
);
CREATE INDEX objects_relation ON objects (relation_id);

CREATE TABLE orders (
    id                 uuid PRIMARY KEY,
    company_id         uuid NOT NULL,
    object_id          uuid NOT NULL,
    category_id        uuid,
    description        text NOT NULL,
    amount_cents       bigint NOT NULL CHECK (amount_cents BETWEEN 0 AND 100000000),
    price_includes_vat boolean NOT NULL,
    net_cents          bigint NOT NULL,
    vat_rate           integer NOT NULL CHECK (vat_rate IN (0, 6, 9, 12, 21)),
    vat_mode           text NOT NULL CHECK (vat_mode IN ('normal', 'reverseCharge', 'gAccount')),
    g_account_percent  integer CHECK (g_account_percent BETWEEN 1 AND 100),
    archived           boolean NOT NULL,
    created_at         timestamptz NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, object_id) REFERENCES objects (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, category_id) REFERENCES categories (company_id, id)
);
CREATE INDEX orders_object ON orders (object_id);

CREATE TABLE import_jobs (
    id             uuid PRIMARY KEY,
    company_id     uuid NOT NULL REFERENCES companies,
    file_name      text NOT NULL,
    row_count      integer NOT NULL,
    created_count  integer NOT NULL,
    rejected_count integer NOT NULL,
    errors         jsonb NOT NULL,
    -- The header and the cells of the rejected rows, for the correction download.
    rejected_rows  jsonb NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX import_jobs_company ON import_jobs (company_id, created_at);
