package billing

import (
	"bytes"
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/collection"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
)

// proposal is one invoice of a batch.
type proposal struct {
	invoicepdf.Document
	// blockingError names the fields that prevent issuing.
	blockingError error
}

// proposalKey is what the assignments on one invoice of a batch have in common.
type proposalKey struct {
	payerID uuid.UUID
	// customerID is set when the paying client wants an invoice per customer.
	customerID uuid.UUID
	// A collective invoice may cover one calendar month.
	month    calendar.Date
	vatTerms vatTerms
	// mixedAssignmentID isolates an assignment whose own lines have different vatTerms.
	mixedAssignmentID uuid.UUID
}

type vatTerms struct {
	mode            contract.VATMode
	gAccountPercent int
}

// ListInvoiceProposals returns the invoices that a batch would create from the work in a period.
func (s *Service) ListInvoiceProposals(ctx context.Context, actor model.Actor, params contract.ListInvoiceProposalsParams) (contract.InvoiceProposalList, error) {
	tx := s.db.WithContext(ctx)
	query := selectPricedLines(tx, actor.CompanyID)
	if params.From != nil {
		query = query.Where("assignments.date >= ?", *params.From)
	}
	if params.To != nil {
		query = query.Where("assignments.date <= ?", *params.To)
	}
	proposals, err := s.findSortedProposals(tx, actor.CompanyID, query)
	return contract.InvoiceProposalList{Items: mapSlice(proposals, convertProposal)}, err
}

// findSortedProposals groups the lines of a selectPricedLines query into invoices, in the order of
// their recipients' names. They have totals and blocking fields, but too few details to be issued.
func (s *Service) findSortedProposals(tx *gorm.DB, companyID uuid.UUID, pricedLines *gorm.DB) ([]proposal, error) {
	work, err := database.ScanAll[workLine](pricedLines)
	if err != nil {
		return nil, err
	}
	return s.buildProposals(tx, companyID, groupByInvoice(work), func(payer payerSummary) model.Relation {
		return model.Relation{ID: payer.ID, Name: payer.Name, Email: payer.Email, Country: payer.Country, VATNumber: payer.VATNumber}
	})
}

// buildProposals returns one proposal for each group. No group may be empty.
func (s *Service) buildProposals(tx *gorm.DB, companyID uuid.UUID, groups [][]workLine, getRecipient func(payerSummary) model.Relation) ([]proposal, error) {
	company, err := model.FindCompany(tx, companyID)
	if err != nil {
		return nil, err
	}
	today := calendar.GetToday(s.clock)
	return mapSlice(groups, func(work []workLine) proposal {
		_, payerError := chooseRecipientID(contract.InvoiceInput{}, work)
		draft, draftError := calculateDraft(draftSource{company: company, recipient: getRecipient(work[0].Payer), work: work, today: today})
		return proposal{Document: draft.Document, blockingError: cmp.Or(payerError, draftError, checkIssuable(draft.Document))}
	}), nil
}

// groupByInvoice returns the lines of each invoice, by payer, customer and date. An assignment's lines are adjacent.
func groupByInvoice(work []workLine) [][]workLine {
	assignments := collection.GroupBy(work, getAssignmentID)
	slices.SortFunc(assignments, func(a, b []workLine) int { return compareWorkLines(&a[0], &b[0]) })
	return mapSlice(collection.GroupBy(assignments, buildProposalKey), func(group [][]workLine) []workLine { return slices.Concat(group...) })
}

func compareWorkLines(a, b *workLine) int {
	if order := strings.Compare(a.Payer.SearchText, b.Payer.SearchText); order != 0 {
		return order
	}
	return cmp.Or(strings.Compare(a.CustomerName, b.CustomerName), a.WorkDate.DaysSince(*b.WorkDate), bytes.Compare(a.AssignmentID[:], b.AssignmentID[:]))
}

func buildProposalKey(assignmentLines []workLine) proposalKey {
	first := assignmentLines[0]
	terms, hasCommonTerms := getCommonValue(assignmentLines, func(line workLine) vatTerms {
		return vatTerms{mode: line.VATMode, gAccountPercent: optional.GetOr(line.GAccountPercent, 0)}
	})
	key := proposalKey{payerID: getPayerID(first), month: getWorkMonth(first), vatTerms: terms}
	if first.Payer.InvoicePerCustomer {
		key.customerID = first.CustomerRelationID
	}
	if !hasCommonTerms {
		key.mixedAssignmentID = getAssignmentID(first)
	}
	return key
}

func convertProposal(proposal proposal) contract.InvoiceProposal {
	invoice, firstLine := proposal.Invoice, proposal.Lines[0]
	converted := contract.InvoiceProposal{
		RelationID:       invoice.RelationID,
		RelationName:     proposal.Parties.Buyer.Name,
		HasEmail:         proposal.Parties.Buyer.Email != "",
		FirstDate:        firstLine.WorkDate.StartOfMonth(),
		VATMode:          invoice.VATMode,
		GAccountPercent:  invoice.GAccountPercent,
		TotalCents:       invoice.TotalCents,
		AssignmentIds:    listAssignmentIDs(proposal.Document),
		RequiresEInvoice: proposal.Parties.RequiresEInvoice(),
		BlockingFields:   listFieldErrors(proposal.blockingError),
	}
	if optional.GetOr(invoice.CustomerRelationID, invoice.RelationID) != invoice.RelationID {
		converted.CustomerName = &firstLine.CustomerName
	}
	return converted
}
