package invoiceterms

import (
	"slices"
	"strings"

	"zeemplan/server/internal/model"
)

// GetThirdPartyName returns the line's customer, or "" when that is the invoice's recipient.
func GetThirdPartyName(invoice model.Invoice, line model.InvoiceLine) string {
	if line.CustomerRelationID == invoice.RelationID {
		return ""
	}
	return line.CustomerName
}

// JoinNonEmpty joins the parts that are not blank.
func JoinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return strings.TrimSpace(part) == "" }), separator)
}
