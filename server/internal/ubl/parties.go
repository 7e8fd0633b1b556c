package ubl

import (
	"cmp"
	"strings"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/model"
)

// Codes of the Peppol electronic address schemes.
const (
	dutchChamberScheme      = "0106"
	belgianEnterpriseScheme = "0208"
)

var vatSchemesByPrefix = map[string]string{"NL": "9944", "BE": "9925", "DE": "9930", "FR": "9957", "LU": "9938"}

func checkBuyerIdentifiers(parties model.InvoiceParties) error {
	buyer := parties.Buyer
	switch {
	case parties.Seller.Country == "NL" && buyer.Country == "NL" && buyer.CocNumber == "":
		return apperror.Invalid("cocNumber", "recipient_coc_number_required", "of a Dutch recipient is required for UBL")
	case buildEndpointID(buyer) == nil:
		return apperror.Invalid("vatNumber", "recipient_identifier_required", "or cocNumber of the recipient must be a Peppol identifier")
	default:
		return nil
	}
}

func buildSeller(parties model.InvoiceParties) partyElement {
	seller := buildParty(parties.Seller)
	if parties.Seller.Country == "BE" {
		seller.LegalForm = parties.LegalFooter
	}
	return seller
}

func buildParty(party model.Party) partyElement {
	element := partyElement{
		EndpointID: buildEndpointID(party), LegalID: buildLegalID(party),
		Name: party.Name, Street: party.Street, City: party.City, Postcode: party.Postcode, Country: party.Country,
	}
	if party.VATNumber != "" {
		element.TaxScheme = &partyTaxElement{party.VATNumber, vatSchemeID}
	}
	if contact := (contactElement{party.ContactPerson, party.Phone, party.Email}); contact != (contactElement{}) {
		element.Contact = &contact
	}
	return element
}

// buildEndpointID prefers the chamber number to the VAT number, and returns nil without either.
func buildEndpointID(party model.Party) *identifierElement {
	var vatID *identifierElement
	for prefix, scheme := range vatSchemesByPrefix {
		if strings.HasPrefix(party.VATNumber, prefix) {
			vatID = &identifierElement{scheme, party.VATNumber}
		}
	}
	return cmp.Or(buildLegalID(party), vatID)
}

func buildLegalID(party model.Party) *identifierElement {
	// A Belgian VAT number is the enterprise number with a prefix.
	enterpriseNumber, hasBelgianVATNumber := strings.CutPrefix(party.VATNumber, "BE")
	switch {
	case party.Country == "NL" && party.CocNumber != "":
		return &identifierElement{dutchChamberScheme, party.CocNumber}
	case party.Country == "BE" && party.CocNumber != "":
		return &identifierElement{belgianEnterpriseScheme, party.CocNumber}
	case party.Country == "BE" && hasBelgianVATNumber:
		return &identifierElement{belgianEnterpriseScheme, enterpriseNumber}
	default:
		return nil
	}
}
