-- Invoices work older than 30 days, one invoice per customer and quarter. Most are paid.
WITH work AS (
    SELECT assignments.id, relation_id, date, date_trunc('quarter', date) AS quarter, category_id, description,
           net_cents, round(net_cents * 0.21) AS vat_cents
    FROM assignments JOIN assignment_lines ON assignment_id = assignments.id
    WHERE assignments.company_id = @company AND date < CAST(@today AS date) - 30
), grouped AS (
    SELECT gen_random_uuid() AS id, relation_id, quarter, max(date) + 1 AS date, sum(net_cents) AS net_cents,
           sum(vat_cents) AS vat_cents, row_number() OVER (ORDER BY max(date)) AS number
    FROM work GROUP BY relation_id, quarter
), inserted_invoices AS (
    INSERT INTO invoices (id, company_id, relation_id, customer_relation_id, number, date, due_date, status, vat_mode,
                          net_cents, vat_cents, g_account_cents, total_cents, paid_cents, parties, created_at)
    SELECT grouped.id, company_id, relation_id, relation_id, 'H' || number, date, date + 14,
           CASE WHEN number % 40 = 0 THEN 'sent' ELSE 'paid' END, 'normal', net_cents, vat_cents, 0, net_cents + vat_cents,
           CASE WHEN number % 40 = 0 THEN 0 ELSE net_cents + vat_cents END,
           jsonb_build_object('language', 'nl', 'layout', 'windowCleaning', 'buyer', jsonb_build_object('name', name, 'country', 'NL'),
                              'seller', jsonb_build_object('name', 'Glashelder Zwolle', 'country', 'NL')), date
    FROM grouped JOIN relations ON relations.id = relation_id
), inserted_lines AS (
    INSERT INTO invoice_lines (id, company_id, invoice_id, position, assignment_id, customer_relation_id, category_id, work_date,
                               customer_name, object_label, object_address, description, qty, unit_cents, price_includes_vat,
                               vat_rate, vat_mode, net_cents, vat_cents)
    SELECT gen_random_uuid(), company_id, grouped.id, row_number() OVER (PARTITION BY grouped.id ORDER BY work.date), work.id,
           relation_id, category_id, work.date, name, 'Woning', street, description, 1, work.net_cents, false,
           21, 'normal', work.net_cents, work.vat_cents
    FROM work JOIN grouped USING (relation_id, quarter) JOIN relations ON relations.id = relation_id
)
UPDATE assignments SET status = 'invoiced', invoice_id = grouped.id, done_at = work.date + interval '11 hours'
FROM work JOIN grouped USING (relation_id, quarter) WHERE assignments.id = work.id;

INSERT INTO payments (id, company_id, invoice_id, relation_id, date, amount_cents, method, created_at)
SELECT gen_random_uuid(), company_id, id, relation_id, date + 5, paid_cents, 'bankTransfer', date + 5
FROM invoices WHERE company_id = @company AND paid_cents > 0;

-- Of the last 30 days, 2% is skipped, 2% is overdue and the rest is done.
WITH recent AS (
    SELECT id, row_number() OVER (ORDER BY id) % 50 AS remainder
    FROM assignments WHERE company_id = @company AND status = 'planned' AND date < @today
)
UPDATE assignments SET status = CASE remainder WHEN 0 THEN 'skipped' ELSE 'done' END,
                       done_at = CASE WHEN remainder > 0 THEN date + interval '11 hours' END
FROM recent WHERE recent.id = assignments.id AND remainder <> 1;
