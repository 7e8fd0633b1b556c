-- +goose Up
CREATE TABLE series (
    id                uuid PRIMARY KEY,
    company_id        uuid NOT NULL,
    object_id         uuid NOT NULL,
    employee_id       uuid NOT NULL,
    recurrence        text NOT NULL CHECK (recurrence IN ('none', 'day', 'week', 'month', 'weekNumbers')),
    "interval"        integer NOT NULL CHECK ("interval" > 0),
    weekday           integer CHECK (weekday BETWEEN 1 AND 7),
    week_numbers      jsonb,
    excluded_weekdays jsonb,
    start_date        date NOT NULL,
    end_date          date,
    -- The nightly extension creates occurrences only after this date.
    generated_through date NOT NULL,
    minutes           integer NOT NULL CHECK (minutes > 0),
    note              text,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL DEFAULT now(),
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, object_id) REFERENCES objects (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, employee_id) REFERENCES users (company_id, id)
);
CREATE INDEX series_object ON series (object_id);

CREATE TABLE series_orders (
    company_id uuid NOT NULL,
    series_id  uuid NOT NULL,
    order_id   uuid NOT NULL,
    position   integer NOT NULL,
    PRIMARY KEY (series_id, order_id),
    FOREIGN KEY (company_id, series_id) REFERENCES series (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id) ON DELETE CASCADE
);
CREATE INDEX series_orders_order ON series_orders (order_id);

CREATE TABLE assignments (
    id                     uuid PRIMARY KEY,
    company_id             uuid NOT NULL,
    series_id              uuid NOT NULL,
    -- object_id and relation_id are copied from the series, whose object never changes.
    object_id              uuid NOT NULL,
    relation_id            uuid NOT NULL,
    employee_id            uuid NOT NULL,
    date                   date NOT NULL,
    original_date          date NOT NULL,
    minutes                integer NOT NULL CHECK (minutes > 0),
    status                 text NOT NULL CHECK (status IN ('planned', 'announced', 'done', 'skipped', 'invoiced')),
    note                   text,
    completion_note        text,
    skip_reason            text,
    done_at                timestamptz,
    -- The planned date of work that was done early; undoing Done returns to it.
    date_before_done       date,
    on_site_payment_method text CHECK (on_site_payment_method IN ('cash', 'card')),
    -- What the cleaner collected; later corrections of the lines leave it as it is.
    on_site_payment_cents  bigint,
    edited_individually    boolean NOT NULL,
    replan_dismissed       boolean NOT NULL,
    -- The admin's choice at the latest move or delete: false suppresses the message about it.
    notify_on_change       boolean NOT NULL DEFAULT true,
    -- A single column, so an assignment is on at most one live invoice.
    invoice_id             uuid,
    updated_at             timestamptz NOT NULL,
    UNIQUE (company_id, id),
    UNIQUE (series_id, original_date),
    CHECK ((status = 'invoiced') = (invoice_id IS NOT NULL)),
    CHECK ((status IN ('done', 'invoiced')) = (done_at IS NOT NULL)),
    FOREIGN KEY (company_id, series_id) REFERENCES series (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, employee_id) REFERENCES users (company_id, id)
);
CREATE INDEX assignments_date ON assignments (company_id, date);
CREATE INDEX assignments_relation ON assignments (relation_id, date);
CREATE INDEX assignments_uninvoiced ON assignments (company_id, date) WHERE status = 'done';
CREATE INDEX assignments_unfinished ON assignments (company_id, date) WHERE status IN ('planned', 'announced');
CREATE INDEX assignments_skipped ON assignments (company_id, date) WHERE status = 'skipped';
CREATE INDEX assignments_invoice ON assignments (invoice_id) WHERE invoice_id IS NOT NULL;

-- A copy of each order of an assignment. Order edits update the copies of unfinished
-- assignments only, which freezes the prices of finished work.
CREATE TABLE assignment_lines (
    company_id         uuid NOT NULL,
    assignment_id      uuid NOT NULL,
    order_id           uuid NOT NULL,
    position           integer NOT NULL,
    category_id        uuid,
    description        text NOT NULL,
    amount_cents       bigint NOT NULL,
    price_includes_vat boolean NOT NULL,
    net_cents          bigint NOT NULL,
    vat_rate           integer NOT NULL,
    vat_mode           text NOT NULL,
    g_account_percent  integer,
    -- performed is false when the cleaner unticked the line; waived is set by an admin.
    performed          boolean NOT NULL DEFAULT true,
    waived             boolean NOT NULL DEFAULT false,
    billable           boolean GENERATED ALWAYS AS (performed AND NOT waived) STORED,
    PRIMARY KEY (assignment_id, order_id),
    FOREIGN KEY (company_id, assignment_id) REFERENCES assignments (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id) ON DELETE CASCADE
);
CREATE INDEX assignment_lines_order ON assignment_lines (order_id);
-- Sums over a long period read one company's lines from this index alone.
CREATE INDEX assignment_lines_amounts ON assignment_lines (company_id, assignment_id) INCLUDE (category_id, net_cents) WHERE billable;

-- Assignments that left an employee by deletion or reassignment. A phone that was offline can
-- still report them as done. No foreign keys to the work: the row must outlive it.
CREATE TABLE former_assignments (
    company_id    uuid NOT NULL,
    assignment_id uuid NOT NULL,
    employee_id   uuid NOT NULL,
    object_id     uuid NOT NULL,
    order_ids     uuid[] NOT NULL,
    minutes       integer NOT NULL,
    date          date NOT NULL,
    PRIMARY KEY (assignment_id, employee_id),
    FOREIGN KEY (company_id, employee_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);

-- +goose StatementBegin
CREATE FUNCTION record_former_assignment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- A work list reaches at most 14 days ahead, so no phone holds later work. Sessions carry the
    -- application's clock, which can differ from PostgreSQL's.
    IF OLD.date > 14 + greatest(current_date, (SELECT max(last_used_at)::date FROM sessions WHERE user_id = OLD.employee_id)) THEN
        RETURN OLD;
    END IF;
    INSERT INTO former_assignments
    SELECT OLD.company_id, OLD.id, OLD.employee_id, OLD.object_id,
        ARRAY(SELECT order_id FROM assignment_lines WHERE assignment_id = OLD.id ORDER BY position), OLD.minutes, OLD.date
    ON CONFLICT (assignment_id, employee_id) DO UPDATE
        SET order_ids = excluded.order_ids, minutes = excluded.minutes, date = excluded.date;
    RETURN OLD;
END $$;
-- +goose StatementEnd
CREATE TRIGGER record_deleted BEFORE DELETE ON assignments
    FOR EACH ROW EXECUTE FUNCTION record_former_assignment();
CREATE TRIGGER record_reassigned AFTER UPDATE OF employee_id ON assignments
    FOR EACH ROW WHEN (OLD.employee_id <> NEW.employee_id) EXECUTE FUNCTION record_former_assignment();

-- A Done that the server refused, until an admin accepts or dismisses it.
CREATE TABLE refused_work (
    id                     uuid PRIMARY KEY,
    company_id             uuid NOT NULL,
    assignment_id          uuid NOT NULL,
    employee_id            uuid NOT NULL,
    relation_name          text NOT NULL,
    address                text NOT NULL,
    done_at                timestamptz NOT NULL,
    completion_note        text,
    unperformed_order_ids  jsonb,
    on_site_payment_method text CHECK (on_site_payment_method IN ('cash', 'card')),
    UNIQUE (company_id, assignment_id, employee_id),
    FOREIGN KEY (company_id, employee_id) REFERENCES users (company_id, id)
);

-- Tombstones of occurrences that a user deleted.
CREATE TABLE deleted_occurrences (
    company_id    uuid NOT NULL,
    series_id     uuid NOT NULL,
    original_date date NOT NULL,
    PRIMARY KEY (series_id, original_date),
    FOREIGN KEY (company_id, series_id) REFERENCES series (company_id, id) ON DELETE CASCADE
);

CREATE TABLE absences (
    id          uuid PRIMARY KEY,
    company_id  uuid NOT NULL REFERENCES companies,
    -- NULL closes the whole company.
    employee_id uuid,
    start_date  date NOT NULL,
    end_date    date NOT NULL CHECK (end_date >= start_date),
    reason      text,
    FOREIGN KEY (company_id, employee_id) REFERENCES users (company_id, id)
);
CREATE INDEX absences_period ON absences (company_id, end_date);
