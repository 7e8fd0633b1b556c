package billing

import (
	"slices"

	"github.com/google/uuid"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/money"
	"zeemplan/server/internal/optional"
)

const maxLineCount = 5000

// draftSource is everything from which a draft is calculated.
type draftSource struct {
	company   model.Company
	recipient model.Relation
	input     contract.InvoiceInput
	work      []workLine
	today     calendar.Date
}

// draft is an invoice that is calculated but not stored.
type draft struct {
	invoicepdf.Document
	rates []money.RateAmounts
}

// calculateDraft returns the draft for source. With an error, the draft still names its parties.
func calculateDraft(source draftSource) (draft, error) {
	result := draft{Document: invoicepdf.Document{
		Invoice: model.Invoice{
			ID:                 database.NewID(),
			CompanyID:          source.company.ID,
			RelationID:         source.recipient.ID,
			CustomerRelationID: chooseCustomerID(source.recipient.ID, source.work),
			Date:               source.today,
			DueDate:            source.today.AddDays(source.company.PaymentTermDays),
			Status:             contract.InvoiceStatusDraft,
			VATMode:            contract.VATModeNormal,
			Reference:          optional.TrimText(source.input.Reference),
		},
		Parties: snapshotParties(source.company, source.recipient),
	}}
	manualLines, err := buildManualLines(source)
	if err != nil {
		return result, err
	}
	result.Lines = append(mapSlice(source.work, func(line workLine) model.InvoiceLine { return line.InvoiceLine }), manualLines...)
	if len(result.Lines) > maxLineCount {
		return result, apperror.Invalid("assignmentIds", "too_many_lines", "must give at most %d lines, got %d", maxLineCount, len(result.Lines))
	}
	if err := chooseVATMode(&result.Invoice, source.input, source.work); err != nil {
		return result, err
	}
	result.rates = applyTotals(&result.Document)
	if result.Invoice.TotalCents < 0 {
		return result, apperror.Invalid("manualLines", "negative_total", "must not make totalCents negative, got %d", result.Invoice.TotalCents)
	}
	return result, nil
}

// listAssignmentIDs returns each assignment of the document once. An assignment's lines are adjacent.
func listAssignmentIDs(document invoicepdf.Document) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, line := range document.Lines {
		if line.AssignmentID != nil {
			ids = append(ids, *line.AssignmentID)
		}
	}
	return slices.Compact(ids)
}
