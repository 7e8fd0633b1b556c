-- +goose Up
CREATE TABLE companies (
    id                uuid PRIMARY KEY,
    name              text NOT NULL,
    country           text NOT NULL CHECK (country IN ('NL', 'BE')),
    language          text NOT NULL CHECK (language IN ('nl', 'en')),
    street            text NOT NULL,
    postcode          text NOT NULL,
    city              text NOT NULL,
    phone             text,
    reply_to_email    text,
    legal_footer      text,
    vat_number        text NOT NULL,
    coc_number        text NOT NULL,
    iban              text NOT NULL,
    g_account_iban    text,
    invoice_prefix    text NOT NULL,
    next_invoice_no   integer NOT NULL CHECK (next_invoice_no > 0),
    payment_term_days integer NOT NULL CHECK (payment_term_days >= 0),
    layout            text NOT NULL CHECK (layout IN ('windowCleaning', 'cleaningCompany')),
    accounting_link   boolean NOT NULL,
    announce_email    boolean NOT NULL,
    announce_sms      boolean NOT NULL,
    created_at        timestamptz NOT NULL
);

CREATE TABLE company_logos (
    company_id uuid PRIMARY KEY REFERENCES companies,
    jpeg       bytea NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE TABLE users (
    id                 uuid PRIMARY KEY,
    company_id         uuid NOT NULL REFERENCES companies,
    role               text NOT NULL CHECK (role IN ('admin', 'employee')),
    name               text NOT NULL,
    email              text NOT NULL CHECK (email = lower(email)),
    language           text NOT NULL CHECK (language IN ('nl', 'en')),
    -- NULL until an invited user accepts the invitation.
    password_hash      text,
    email_confirmed_at timestamptz,
    active             boolean NOT NULL,
    overdue_email      boolean NOT NULL,
    created_at         timestamptz NOT NULL,
    UNIQUE (company_id, id),
    UNIQUE (email, company_id)
);
-- An address is taken only once confirmed, so a stranger's sign-up or invitation cannot block it.
CREATE UNIQUE INDEX users_confirmed_email ON users (email) WHERE email_confirmed_at IS NOT NULL;

CREATE TABLE employee_capacities (
    company_id uuid NOT NULL,
    user_id    uuid NOT NULL,
    weekday    integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    minutes    integer NOT NULL CHECK (minutes BETWEEN 0 AND 1440),
    PRIMARY KEY (company_id, user_id, weekday),
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);

CREATE TABLE sessions (
    id                 uuid PRIMARY KEY,
    company_id         uuid NOT NULL,
    user_id            uuid NOT NULL,
    refresh_token_hash bytea NOT NULL UNIQUE,
    last_used_at       timestamptz NOT NULL,
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX sessions_user ON sessions (user_id);

-- Single-use links sent by e-mail.
CREATE TABLE account_tokens (
    token_hash bytea PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id    uuid NOT NULL,
    purpose    text NOT NULL CHECK (purpose IN ('confirmation', 'invitation', 'passwordReset')),
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);

-- The rate limiter's attempts per route and account or client address, in the current window.
CREATE TABLE attempt_counts (
    key_hash      bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- The stored response of each write that carried an Idempotency-Key header.
CREATE TABLE idempotency_keys (
    company_id      uuid NOT NULL,
    user_id         uuid NOT NULL,
    key             text NOT NULL,
    route           text NOT NULL,
    response_status integer NOT NULL,
    response_body   bytea,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, key),
    FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
