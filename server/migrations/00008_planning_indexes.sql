-- +goose Up
-- An employee's work list otherwise reads the company's whole history.
CREATE INDEX assignments_employee ON assignments (employee_id, date);
CREATE INDEX assignment_lines_category ON assignment_lines (category_id) WHERE category_id IS NOT NULL;
CREATE INDEX invoice_lines_category ON invoice_lines (category_id) WHERE category_id IS NOT NULL;
