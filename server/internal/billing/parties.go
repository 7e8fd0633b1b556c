package billing

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// snapshotParties returns the current details of the company and of an invoice's recipient.
func snapshotParties(company model.Company, recipient model.Relation) model.InvoiceParties {
	return model.InvoiceParties{
		Seller: model.Party{
			Name:      company.Name,
			Street:    company.Street,
			Postcode:  company.Postcode,
			City:      company.City,
			Country:   string(company.Country),
			Email:     optional.GetOr(company.ReplyToEmail, ""),
			Phone:     optional.GetOr(company.Phone, ""),
			VATNumber: company.VATNumber,
			CocNumber: company.CocNumber,
		},
		Buyer: model.Party{
			Name:          recipient.Name,
			ContactPerson: optional.GetOr(recipient.ContactPerson, ""),
			Street:        recipient.Street,
			Postcode:      recipient.Postcode,
			City:          recipient.City,
			Country:       recipient.Country,
			Email:         optional.GetOr(recipient.Email, ""),
			VATNumber:     optional.GetOr(recipient.VATNumber, ""),
			CocNumber:     optional.GetOr(recipient.CocNumber, ""),
		},
		IBAN:         company.IBAN,
		GAccountIBAN: optional.GetOr(company.GAccountIBAN, ""),
		LegalFooter:  optional.GetOr(company.LegalFooter, ""),
		Language:     company.Language,
		Layout:       company.Layout,
	}
}

// checkVATRequirements verifies the identifiers that the invoice's VAT mode needs.
func checkVATRequirements(document invoicepdf.Document) error {
	var fieldErrors apperror.FieldErrors
	addVATErrors(&fieldErrors, document)
	return fieldErrors.Err()
}

// checkIssuable verifies the VAT mode's identifiers and the company details that the law requires.
func checkIssuable(document invoicepdf.Document) error {
	var fieldErrors apperror.FieldErrors
	addVATErrors(&fieldErrors, document)
	seller := document.Parties.Seller
	for _, field := range []struct{ name, value string }{
		{"street", seller.Street},
		{"postcode", seller.Postcode},
		{"city", seller.City},
		{"vatNumber", seller.VATNumber},
		{"cocNumber", seller.CocNumber},
		{"iban", document.Parties.IBAN},
	} {
		if field.value == "" {
			fieldErrors.Add("company."+field.name, "company_detail_required", "is required to issue an invoice")
		}
	}
	return fieldErrors.Err()
}

func addVATErrors(fieldErrors *apperror.FieldErrors, document invoicepdf.Document) {
	if document.Invoice.VATMode == contract.VATModeReverseCharge && document.Parties.Buyer.VATNumber == "" {
		fieldErrors.Add("vatNumber", "recipient_vat_number_required", "of the recipient is required when vatMode is reverseCharge")
	}
	if document.Invoice.GAccountPercent != nil && document.Parties.GAccountIBAN == "" {
		fieldErrors.Add("company.gAccountIban", "company_detail_required", "is required for a G-account share")
	}
}

// listFieldErrors returns the fields that a validation error names; the slice is never nil.
func listFieldErrors(err error) []contract.FieldError {
	validationError, isValidationError := errors.AsType[*apperror.Error](err)
	if !isValidationError {
		return []contract.FieldError{}
	}
	return mapSlice(validationError.Fields, func(field apperror.Field) contract.FieldError {
		return contract.FieldError{Field: field.Field, Reason: field.Reason}
	})
}

func findParties(tx *gorm.DB, companyID, recipientID uuid.UUID) (model.Company, model.Relation, error) {
	company, err := model.FindCompany(tx, companyID)
	if err != nil {
		return model.Company{}, model.Relation{}, err
	}
	recipient, err := database.FindByID[model.Relation](tx, "relation", companyID, recipientID)
	return company, recipient, err
}
