-- +goose Up
CREATE TABLE outbox (
    id                uuid PRIMARY KEY,
    company_id        uuid NOT NULL REFERENCES companies,
    deduplication_key text NOT NULL,
    channel           text NOT NULL CHECK (channel IN ('email', 'sms')),
    recipient         text NOT NULL,
    sender_name       text NOT NULL,
    reply_to          text,
    subject           text NOT NULL,
    body              text NOT NULL,
    invoice_id        uuid,
    status            text NOT NULL CHECK (status IN ('queued', 'sent', 'failed', 'cancelled')),
    attempt_count     integer NOT NULL,
    next_attempt_at   timestamptz NOT NULL,
    leased_until      timestamptz,
    error             text,
    sent_at           timestamptz,
    created_at        timestamptz NOT NULL,
    UNIQUE (company_id, id),
    UNIQUE (company_id, deduplication_key),
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id)
);
CREATE INDEX outbox_due ON outbox (next_attempt_at) WHERE status = 'queued';
CREATE INDEX outbox_invoice ON outbox (invoice_id, id) WHERE invoice_id IS NOT NULL;

-- Deleted once the message is sent.
CREATE TABLE outbox_attachments (
    company_id   uuid NOT NULL,
    message_id   uuid NOT NULL,
    file_name    text NOT NULL,
    content_type text NOT NULL,
    content      bytea NOT NULL,
    PRIMARY KEY (message_id, file_name),
    FOREIGN KEY (company_id, message_id) REFERENCES outbox (company_id, id) ON DELETE CASCADE
);
ALTER TABLE outbox_attachments ALTER content SET STORAGE EXTERNAL;

CREATE TABLE message_templates (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    kind       text NOT NULL CHECK (kind IN ('announcement', 'moved', 'cancelled', 'paymentReminder')),
    channel    text NOT NULL CHECK (channel IN ('email', 'sms')),
    subject    text,
    body       text NOT NULL,
    lead_days  integer NOT NULL CHECK (lead_days BETWEEN 1 AND 14),
    UNIQUE (company_id, kind, channel)
);

-- One row per assignment, channel and message. Its delivery status is that of the outbox
-- message; a row without one was skipped for skip_reason.
CREATE TABLE announcements (
    id             uuid PRIMARY KEY,
    company_id     uuid NOT NULL,
    assignment_id  uuid,
    relation_id    uuid NOT NULL,
    kind           text NOT NULL CHECK (kind IN ('announcement', 'moved', 'cancelled')),
    channel        text NOT NULL CHECK (channel IN ('email', 'sms')),
    announced_date date NOT NULL,
    message_id     uuid,
    skip_reason    text,
    created_at     timestamptz NOT NULL,
    FOREIGN KEY (company_id, assignment_id) REFERENCES assignments (company_id, id) ON DELETE SET NULL (assignment_id),
    FOREIGN KEY (company_id, relation_id) REFERENCES relations (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, message_id) REFERENCES outbox (company_id, id)
);
CREATE INDEX announcements_assignment ON announcements (assignment_id);
CREATE INDEX announcements_relation ON announcements (relation_id, created_at);
