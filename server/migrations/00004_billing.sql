-- +goose Up
CREATE TABLE invoices (
    id                   uuid PRIMARY KEY,
    company_id           uuid NOT NULL REFERENCES companies,
    relation_id          uuid NOT NULL,
    customer_relation_id uuid,
    number               text,
    date                 date NOT NULL,
    due_date             date NOT NULL,
    -- "overdue" is derived when reading: status is 'sent' and due_date is before today.
    status               text NOT NULL CHECK (status IN ('draft', 'sent', 'paid', 'credited')),
    vat_mode             text NOT NULL CHECK (vat_mode IN ('normal', 'reverseCharge', 'gAccount')),
    g_account_percent    integer CHECK (g_account_percent BETWEEN 1 AND 100),
    reference            text,
    net_cents            bigint NOT NULL,
    vat_cents            bigint NOT NULL,
    g_account_cents      bigint NOT NULL,
    total_cents          bigint NOT NULL CHECK (total_cents = net_cents + vat_cents),
    paid_cents           bigint NOT NULL,
    -- An invoice and its credit settle each other, leaving only what was paid to be refunded.
    outstanding_cents    bigint GENERATED ALWAYS AS (
        CASE status WHEN 'draft' THEN 0 WHEN 'credited' THEN -paid_cents ELSE total_cents - paid_cents END
    ) STORED,
    -- Set on a credit invoice. Unique, so an invoice is credited at most once.
    credited_invoice_id  uuid UNIQUE,
    -- Both parties as they were at issue.
    parties              jsonb,
    sent_at              timestamptz,
    last_reminder_date   date,
    created_at           timestamptz NOT NULL,
    UNIQUE (company_id, id),
    UNIQUE (company_id, number),
    CHECK ((status = 'draft') = (number IS NULL)),
    CHECK ((status = 'draft') = (parties IS NULL)),
    FOREIGN KEY (company_id, relation_id) REFERENCES relations (company_id, id),
    FOREIGN KEY (company_id, customer_relation_id) REFERENCES relations (company_id, id),
    FOREIGN KEY (company_id, credited_invoice_id) REFERENCES invoices (company_id, id)
);
CREATE INDEX invoices_date ON invoices (company_id, date, id);
CREATE INDEX invoices_relation ON invoices (relation_id);
CREATE INDEX invoices_unsettled ON invoices (company_id, date, id) WHERE outstanding_cents <> 0;
CREATE INDEX invoices_sent ON invoices (company_id, relation_id) WHERE status = 'sent';

ALTER TABLE assignments ADD FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id);

CREATE TABLE invoice_lines (
    id                   uuid PRIMARY KEY,
    company_id           uuid NOT NULL,
    invoice_id           uuid NOT NULL,
    position             integer NOT NULL,
    assignment_id        uuid,
    customer_relation_id uuid NOT NULL,
    category_id          uuid,
    work_date            date,
    customer_name        text NOT NULL,
    object_label         text NOT NULL,
    object_address       text NOT NULL,
    description          text NOT NULL,
    qty                  numeric(12, 3) NOT NULL,
    unit_cents           bigint NOT NULL,
    price_includes_vat   boolean NOT NULL,
    vat_rate             integer NOT NULL,
    vat_mode             text NOT NULL,
    net_cents            bigint NOT NULL,
    vat_cents            bigint NOT NULL,
    UNIQUE (invoice_id, position),
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, assignment_id) REFERENCES assignments (company_id, id) ON DELETE SET NULL (assignment_id),
    FOREIGN KEY (company_id, customer_relation_id) REFERENCES relations (company_id, id),
    FOREIGN KEY (company_id, category_id) REFERENCES categories (company_id, id)
);
CREATE INDEX invoice_lines_assignment ON invoice_lines (assignment_id);
CREATE INDEX invoice_lines_work_date ON invoice_lines (company_id, work_date);
CREATE INDEX invoice_lines_customer ON invoice_lines (customer_relation_id);

CREATE TABLE invoice_documents (
    invoice_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    pdf        bytea NOT NULL,
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id)
);
-- PDF streams are already compressed.
ALTER TABLE invoice_documents ALTER pdf SET STORAGE EXTERNAL;

CREATE TABLE payments (
    id           uuid PRIMARY KEY,
    company_id   uuid NOT NULL,
    invoice_id   uuid NOT NULL,
    relation_id  uuid NOT NULL,
    date         date NOT NULL,
    -- Negative for a refund.
    amount_cents bigint NOT NULL CHECK (amount_cents <> 0),
    method       text NOT NULL,
    -- Set on a payment made on site. Unique, so work that is billed again is not paid twice.
    assignment_id uuid UNIQUE,
    -- Shared by the two payments that move a credit balance between invoices.
    transfer_id  uuid,
    created_at   timestamptz NOT NULL,
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id),
    FOREIGN KEY (company_id, assignment_id) REFERENCES assignments (company_id, id) ON DELETE SET NULL (assignment_id),
    FOREIGN KEY (company_id, relation_id) REFERENCES relations (company_id, id)
);
CREATE INDEX payments_invoice ON payments (invoice_id);
CREATE INDEX payments_relation ON payments (relation_id, date);
CREATE INDEX payments_date ON payments (company_id, date);

CREATE TABLE invoice_batches (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    created_at timestamptz NOT NULL,
    UNIQUE (company_id, id)
);

-- One row per invoice to create. It leaves 'pending' in the transaction that issues the invoice.
CREATE TABLE invoice_batch_items (
    id             uuid PRIMARY KEY,
    company_id     uuid NOT NULL,
    batch_id       uuid NOT NULL,
    relation_name  text NOT NULL,
    assignment_ids jsonb NOT NULL,
    status         text NOT NULL CHECK (status IN ('pending', 'emailed', 'printable', 'rejected')),
    reason         text,
    invoice_id     uuid,
    FOREIGN KEY (company_id, batch_id) REFERENCES invoice_batches (company_id, id),
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id)
);
CREATE INDEX invoice_batch_items_batch ON invoice_batch_items (batch_id, id);
CREATE INDEX invoice_batch_items_pending ON invoice_batch_items (id) WHERE status = 'pending';

-- Overrides of the default ledger codes of the accounting journal.
CREATE TABLE ledger_codes (
    company_id uuid NOT NULL REFERENCES companies,
    account    text NOT NULL,
    code       text NOT NULL,
    PRIMARY KEY (company_id, account)
);
