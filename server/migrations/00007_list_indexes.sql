-- +goose Up
-- Many payments share a date, so a page needs the id in the index.
DROP INDEX payments_date;
CREATE INDEX payments_date ON payments (company_id, date, id);
CREATE INDEX invoices_sent_date ON invoices (company_id, date, id) WHERE status = 'sent';
CREATE INDEX orders_category ON orders (company_id, category_id) WHERE NOT archived;
