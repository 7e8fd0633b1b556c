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
    -- The body of such a message is erased once it is sent or has failed.
    contains_secret   boolean NOT NULL DEFAULT false,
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

-- The messages attempted per day, for the sending limits.
CREATE TABLE daily_message_counts (
    company_id    uuid NOT NULL REFERENCES companies,
    date          date NOT NULL,
    channel       text NOT NULL,
    message_count integer NOT NULL,
    PRIMARY KEY (company_id, date, channel)
);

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
    object_label   text NOT NULL,
    message_id     uuid,
    skip_reason    text,
    -- Set when the announced assignment is deleted, until the "cancelled" message is queued.
    cancellation_due boolean NOT NULL DEFAULT false,
    created_at     timestamptz NOT NULL,
    FOREIGN KEY (company_id, assignment_id) REFERENCES assignments (company_id, id) ON DELETE SET NULL (assignment_id),
    FOREIGN KEY (company_id, relation_id) REFERENCES relations (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, message_id) REFERENCES outbox (company_id, id)
);
CREATE INDEX announcements_assignment ON announcements (assignment_id);
CREATE INDEX announcements_relation ON announcements (relation_id, id);
CREATE INDEX announcements_company ON announcements (company_id, id);
CREATE INDEX announcements_message ON announcements (message_id);
CREATE INDEX announcements_cancellation ON announcements (company_id) WHERE cancellation_due;
CREATE INDEX assignments_announced ON assignments (company_id, date) WHERE status = 'announced';

CREATE VIEW sent_announcements AS
SELECT announcements.* FROM announcements JOIN outbox ON outbox.id = message_id WHERE outbox.status = 'sent';

-- Failed messages whose content is still true and that no later message replaces. Ids are time-ordered.
CREATE VIEW failed_announcements AS
SELECT failed.* FROM announcements failed
JOIN outbox ON outbox.id = failed.message_id AND outbox.status = 'failed'
LEFT JOIN assignments ON assignments.id = failed.assignment_id
WHERE failed.kind = 'cancelled' OR (
    assignments.status IN ('planned', 'announced') AND assignments.date = failed.announced_date
    AND NOT EXISTS (
        SELECT FROM announcements later
        WHERE later.assignment_id = failed.assignment_id AND later.channel = failed.channel AND later.id > failed.id));

-- The triggers below keep messages true to their assignment on every write path, cascades included.

-- +goose StatementBegin
CREATE FUNCTION cancel_assignment_messages() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE outbox SET status = 'cancelled'
    WHERE status = 'queued' AND id IN (SELECT message_id FROM announcements WHERE assignment_id = OLD.id);
    RETURN coalesce(NEW, OLD);
END $$;

CREATE FUNCTION cancel_announcement_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE outbox SET status = 'cancelled' WHERE status = 'queued' AND id = OLD.message_id;
    RETURN OLD;
END $$;

CREATE FUNCTION mark_cancellation_due() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE announcements SET cancellation_due = true WHERE id IN (
        SELECT DISTINCT ON (channel) id FROM sent_announcements WHERE assignment_id = OLD.id ORDER BY channel, id DESC);
    RETURN OLD;
END $$;

CREATE FUNCTION restore_announced_status() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM sent_announcements WHERE assignment_id = NEW.id) THEN
        NEW.status := 'announced';
    END IF;
    RETURN NEW;
END $$;
-- +goose StatementEnd

CREATE TRIGGER cancel_messages_on_change BEFORE UPDATE ON assignments FOR EACH ROW
    WHEN (OLD.status IN ('planned', 'announced') AND (NEW.date <> OLD.date OR NEW.status NOT IN ('planned', 'announced')))
    EXECUTE FUNCTION cancel_assignment_messages();
CREATE TRIGGER cancel_messages_on_delete BEFORE DELETE ON assignments FOR EACH ROW
    EXECUTE FUNCTION cancel_assignment_messages();
CREATE TRIGGER cancel_message_on_delete BEFORE DELETE ON announcements FOR EACH ROW
    EXECUTE FUNCTION cancel_announcement_message();
CREATE TRIGGER mark_cancellation_due BEFORE DELETE ON assignments FOR EACH ROW
    WHEN (OLD.status = 'announced' AND OLD.notify_on_change) EXECUTE FUNCTION mark_cancellation_due();
CREATE TRIGGER restore_announced_status BEFORE UPDATE ON assignments FOR EACH ROW
    WHEN (NEW.status = 'planned' AND OLD.status <> 'planned') EXECUTE FUNCTION restore_announced_status();

-- Live updates. Each statement tells package events which table changed, and for whom. PostgreSQL
-- sends a transaction's notifications when it commits and merges identical ones.
-- +goose StatementBegin
CREATE FUNCTION notify_company_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('changes', json_build_object('table', TG_TABLE_NAME, 'companyId', company_id)::text)
    FROM changed_rows GROUP BY company_id;
    RETURN NULL;
END $$;

CREATE FUNCTION notify_assignment_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('changes', json_build_object('table', TG_TABLE_NAME, 'companyId', company_id, 'employeeId', employee_id)::text)
    FROM changed_rows GROUP BY company_id, employee_id;
    RETURN NULL;
END $$;

CREATE FUNCTION notify_settings_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('changes', json_build_object('table', TG_TABLE_NAME, 'companyId', NEW.id)::text);
    RETURN NULL;
END $$;

-- The trigger's argument names the payload member that receives the row's id.
CREATE FUNCTION notify_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('changes', json_build_object('companyId', OLD.company_id, TG_ARGV[0], OLD.id)::text);
    RETURN NULL;
END $$;

-- A migration that adds a table which the app displays calls this for it.
CREATE PROCEDURE watch_table(table_name name, function_name name DEFAULT 'notify_company_change') LANGUAGE plpgsql AS $$
DECLARE
    template text := 'CREATE TRIGGER notify_%1$s AFTER %1$s ON %2$I REFERENCING %3$s TABLE AS changed_rows EXECUTE FUNCTION %4$I()';
BEGIN
    EXECUTE format(template, 'insert', table_name, 'NEW', function_name);
    EXECUTE format(template, 'update', table_name, 'NEW', function_name);
    EXECUTE format(template, 'delete', table_name, 'OLD', function_name);
END $$;

DO $$
DECLARE
    tenant_table name;
BEGIN
    FOR tenant_table IN
        SELECT table_name FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
        WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' AND column_name = 'company_id' AND table_name NOT IN (
            'assignments', 'account_tokens', 'daily_message_counts', 'former_assignments', 'idempotency_keys',
            'outbox_attachments', 'sessions')
    LOOP
        CALL watch_table(tenant_table);
    END LOOP;
END $$;
-- +goose StatementEnd

CALL watch_table('assignments', 'notify_assignment_change');
-- A reassignment also concerns the previous employee.
CREATE TRIGGER notify_previous_employee AFTER UPDATE ON assignments
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION notify_assignment_change();
CREATE TRIGGER notify_update AFTER UPDATE ON companies FOR EACH ROW EXECUTE FUNCTION notify_settings_change();
CREATE TRIGGER notify_revocation AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION notify_revocation('revokedSessionId');
CREATE TRIGGER notify_revocation AFTER UPDATE ON users
    FOR EACH ROW WHEN (OLD.active <> NEW.active OR OLD.role <> NEW.role) EXECUTE FUNCTION notify_revocation('revokedUserId');
