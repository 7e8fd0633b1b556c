package account

import (
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// An invoice number also appears in file names and payment references.
var invoicePrefixPattern = regexp.MustCompile(`^[A-Za-z0-9._-]*$`)

// checkNumberingChange keeps invoice numbers unique and free of gaps: the prefix and the next
// number may change only when no issued invoice has the resulting prefix.
func checkNumberingChange(tx *gorm.DB, company model.Company, patch contract.CompanyPatch) error {
	prefix := optional.GetOr(patch.InvoicePrefix, company.InvoicePrefix)
	isSamePrefix := prefix == company.InvoicePrefix
	if isSamePrefix && optional.GetOr(patch.NextInvoiceNo, company.NextInvoiceNo) == company.NextInvoiceNo {
		return nil
	}
	if !invoicePrefixPattern.MatchString(prefix) {
		return apperror.Invalid("invoicePrefix", "invalid_prefix", "must match %s, got %q", invoicePrefixPattern, prefix)
	}
	isInUse, err := isPrefixInUse(tx, company.ID, prefix)
	switch {
	case err != nil || !isInUse:
		return err
	case isSamePrefix:
		return apperror.Invalid("nextInvoiceNo", "number_locked", "can change only together with an unused invoicePrefix")
	default:
		return apperror.Invalid("invoicePrefix", "prefix_in_use", "%q is the prefix of an issued invoice", prefix)
	}
}

// isPrefixInUse reports whether prefix could produce an issued number. That includes "F" after
// F20270001 was issued under the prefix "F2027".
func isPrefixInUse(tx *gorm.DB, companyID uuid.UUID, prefix string) (bool, error) {
	var isInUse bool
	err := tx.Raw("SELECT EXISTS (SELECT FROM invoices WHERE company_id = ? AND number ~* ?)",
		companyID, "^"+regexp.QuoteMeta(prefix)+"[0-9]{4,}$").Scan(&isInUse).Error
	return isInUse, err
}
