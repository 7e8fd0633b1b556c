package invoicepdf

import (
	"github.com/google/uuid"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/invoiceterms"
	"zeemplan/server/internal/model"
)

// section is a group of table rows. A section without a title has no heading.
type section struct {
	title, subtitle string
	rows            []row
}

// row is one or more lines with the same description, price and VAT rate.
type row struct {
	lines    []model.InvoiceLine
	location string
}

func (r *renderer) listSections() []section {
	if r.Parties.Layout == contract.InvoiceLayoutCleaningCompany {
		return r.listObjectSections()
	}
	return r.listCustomerSections()
}

// listCustomerSections gives every line a row, under its customer when that is not the recipient.
func (r *renderer) listCustomerSections() []section {
	var sections []section
	groups := groupLines(r.Lines, func(line model.InvoiceLine) uuid.UUID { return line.CustomerRelationID })
	for _, lines := range groups {
		section := section{title: invoiceterms.GetThirdPartyName(r.Invoice, lines[0])}
		if len(groups) > 1 {
			section.title = lines[0].CustomerName
		}
		for _, line := range lines {
			section.rows = append(section.rows, row{[]model.InvoiceLine{line}, invoiceterms.JoinNonEmpty(" · ", line.ObjectLabel, line.ObjectAddress)})
		}
		sections = append(sections, section)
	}
	return sections
}

// listObjectSections gives every object a section, with one row for each of its orders.
func (r *renderer) listObjectSections() []section {
	var sections []section
	groups := groupLines(r.Lines, getObjectKey)
	for _, lines := range groups {
		customerName := invoiceterms.GetThirdPartyName(r.Invoice, lines[0])
		section := section{title: invoiceterms.JoinNonEmpty(" · ", customerName, lines[0].ObjectLabel), subtitle: lines[0].ObjectAddress}
		if section.title == "" && len(groups) > 1 {
			section.title = r.labels.otherWork
		}
		for _, orderLines := range groupLines(lines, getOrderKey) {
			section.rows = append(section.rows, row{lines: orderLines})
		}
		sections = append(sections, section)
	}
	return sections
}

type objectKey struct {
	customerID     uuid.UUID
	label, address string
}

func getObjectKey(line model.InvoiceLine) objectKey {
	return objectKey{line.CustomerRelationID, line.ObjectLabel, line.ObjectAddress}
}

type orderKey struct {
	description      string
	unitCents        int64
	priceIncludesVAT bool
	vatRate          int
}

func getOrderKey(line model.InvoiceLine) orderKey {
	return orderKey{line.Description, line.UnitCents, line.PriceIncludesVAT, line.VATRate}
}

// groupLines returns the lines by key, in the order of each key's first line.
func groupLines[Key comparable](lines []model.InvoiceLine, getKey func(model.InvoiceLine) Key) [][]model.InvoiceLine {
	var groups [][]model.InvoiceLine
	indexByKey := map[Key]int{}
	for _, line := range lines {
		key := getKey(line)
		index, exists := indexByKey[key]
		if !exists {
			index, indexByKey[key] = len(groups), len(groups)
			groups = append(groups, nil)
		}
		groups[index] = append(groups[index], line)
	}
	return groups
}
