package events

// allResources makes the app refetch everything that it displays.
const allResources = "*"

// adminResourcesByTable lists, for each table, the tags in openapi.yaml of the reads that depend on it.
var adminResourcesByTable = map[string][]string{
	"absences":            {"absences"},
	"announcements":       {"announcements", "assignments"},
	"assignment_lines":    {"assignments", "invoices", "relations"},
	"assignments":         {"assignments", "invoices", "relations"},
	"categories":          {"categories"},
	"companies":           {"company"},
	"company_logos":       {"company", "logo"},
	"deleted_occurrences": {"assignments"},
	"employee_capacities": {"assignments", "users"},
	"import_jobs":         {"imports"},
	"invoice_batch_items": {"invoices"},
	"invoice_batches":     {"invoices"},
	"invoice_documents":   {"invoices"},
	"invoice_lines":       {"invoices"},
	"invoices":            {"invoices", "relations"},
	"ledger_codes":        {"ledgerCodes"},
	"message_templates":   {"company", "messagePreview", "paymentReminderTemplate"},
	"objects":             {"assignments", "relations"},
	"orders":              {"assignments", "relations"},
	"outbox":              {"announcements", "assignments", "invoices"},
	"payments":            {"invoices", "relations"},
	"refused_work":        {"refusedWork"},
	"relations":           {"assignments", "invoices", "relations"},
	"series":              {"assignments", "relations"},
	"series_orders":       {"assignments", "relations"},
	"users":               {"assignments", "users"},
}

// employeeResourcesByTable holds the only tables that an employee's screens depend on.
var employeeResourcesByTable = map[string][]string{
	"assignments": {"assignments"},
	"companies":   {"company"},
	"objects":     {"assignments"},
	"orders":      {"assignments"},
	"relations":   {"assignments"},
	"users":       {"users"},
}

// getAdminResources falls back on allResources, so a table without an entry never leaves a screen stale.
func getAdminResources(table string) []string {
	if resources, isListed := adminResourcesByTable[table]; isListed {
		return resources
	}
	return []string{allResources}
}
