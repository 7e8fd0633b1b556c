-- +goose Up
-- An employee's work list otherwise reads the company's whole history.
CREATE INDEX assignments_employee ON assignments (employee_id, date);
-- Complements assignment_lines_amounts, so that deleting a category reads only its company's lines.
CREATE INDEX assignment_lines_unbillable ON assignment_lines (company_id) WHERE NOT billable;
CREATE INDEX invoice_lines_category ON invoice_lines (category_id) WHERE category_id IS NOT NULL;
