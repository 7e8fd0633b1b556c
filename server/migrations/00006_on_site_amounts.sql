-- +goose Up
ALTER TABLE refused_work ADD COLUMN on_site_payment_cents bigint;

-- What had been paid on site at issue, as the PDF states it.
ALTER TABLE invoices ADD COLUMN prepaid_cents bigint NOT NULL DEFAULT 0;
UPDATE invoices SET prepaid_cents = paid.cents
FROM (SELECT invoice_id, sum(amount_cents) AS cents FROM payments WHERE assignment_id IS NOT NULL GROUP BY invoice_id) paid
WHERE paid.invoice_id = invoices.id;
