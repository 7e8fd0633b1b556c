package billing

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// snapshotParties returns the current details of the company and of an invoice's recipient.
func snapshotParties(tx *gorm.DB, company model.Company, recipientID uuid.UUID) (model.InvoiceParties, error) {
	recipient, err := database.FindByID[model.Relation](tx, "relation", company.ID, recipientID)
	return buildParties(company, recipient), err
}

func buildParties(company model.Company, recipient model.Relation) model.InvoiceParties {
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
func checkVATRequirements(invoice model.Invoice, parties model.InvoiceParties) error {
	var fieldErrors apperror.FieldErrors
	if invoice.VATMode == contract.VATModeReverseCharge && parties.Buyer.VATNumber == "" {
		fieldErrors.Add("vatNumber", "recipient_vat_number_required", "of the recipient is required when vatMode is reverseCharge")
	}
	if invoice.GAccountPercent != nil && parties.GAccountIBAN == "" {
		fieldErrors.Add("company.gAccountIban", "company_detail_required", "is required for a G-account share")
	}
	return fieldErrors.Err()
}

// checkSellerComplete verifies the company details that the law requires on an invoice.
func checkSellerComplete(parties model.InvoiceParties) error {
	var fieldErrors apperror.FieldErrors
	for _, field := range []struct{ name, value string }{
		{"street", parties.Seller.Street},
		{"postcode", parties.Seller.Postcode},
		{"city", parties.Seller.City},
		{"vatNumber", parties.Seller.VATNumber},
		{"cocNumber", parties.Seller.CocNumber},
		{"iban", parties.IBAN},
	} {
		if field.value == "" {
			fieldErrors.Add("company."+field.name, "company_detail_required", "is required to issue an invoice")
		}
	}
	return fieldErrors.Err()
}
