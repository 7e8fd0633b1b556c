package billing

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
)

// invoiceItems issues and sends the invoices of claimed items of one batch, and stores each result.
func (s *Service) invoiceItems(tx *gorm.DB, items []invoiceBatchItem) error {
	companyID := items[0].CompanyID
	workByItemID, err := lockItemWork(tx, companyID, items)
	if err != nil {
		return err
	}
	var results, itemsWithWork []invoiceBatchItem
	for _, item := range items {
		if len(workByItemID[item.ID]) == 0 {
			results = append(results, rejectItem(item, "already_invoiced"))
		} else {
			itemsWithWork = append(itemsWithWork, item)
		}
	}
	groups := mapSlice(itemsWithWork, func(item invoiceBatchItem) []workLine { return workByItemID[item.ID] })
	payersByID, err := findRelationsByID(tx, companyID, mapSlice(groups, func(work []workLine) uuid.UUID { return getPayerID(work[0]) }))
	if err != nil {
		return err
	}
	proposals, err := s.buildProposals(tx, companyID, groups, func(payer payerSummary) model.Relation { return payersByID[payer.ID] })
	if err != nil {
		return err
	}
	var drafts []*invoicepdf.Document
	for index, proposal := range proposals {
		results = append(results, buildItemResult(itemsWithWork[index], proposal))
		if proposal.blockingError == nil {
			drafts = append(drafts, &proposal.Document)
		}
	}
	if err := issueAndSend(tx, companyID, drafts); err != nil {
		return err
	}
	return storeItemResults(tx, results)
}

// lockItemWork locks the items' assignments that are still done and returns their lines.
func lockItemWork(tx *gorm.DB, companyID uuid.UUID, items []invoiceBatchItem) (map[uuid.UUID][]workLine, error) {
	itemIDByAssignmentID := map[uuid.UUID]uuid.UUID{}
	for _, item := range items {
		for _, assignmentID := range item.AssignmentIDs {
			itemIDByAssignmentID[assignmentID] = item.ID
		}
	}
	var doneIDs []uuid.UUID
	err := tx.Model(&model.Assignment{}).Clauses(database.ForUpdate).
		Where("id = ANY(?) AND status = 'done'", database.UUIDArray(slices.Collect(maps.Keys(itemIDByAssignmentID)))).
		Order("id").Pluck("id", &doneIDs).Error
	if err != nil {
		return nil, err
	}
	work, err := findWorkLines(tx, companyID, doneIDs)
	workByItemID := map[uuid.UUID][]workLine{}
	for _, line := range work {
		itemID := itemIDByAssignmentID[getAssignmentID(line)]
		workByItemID[itemID] = append(workByItemID[itemID], line)
	}
	return workByItemID, err
}

func issueAndSend(tx *gorm.DB, companyID uuid.UUID, drafts []*invoicepdf.Document) error {
	if len(drafts) == 0 {
		return nil
	}
	if err := storeDrafts(tx, drafts); err != nil {
		return err
	}
	if err := issueDrafts(tx, companyID, drafts); err != nil {
		return err
	}
	var deliveries []invoiceDelivery
	for _, document := range drafts {
		if address := document.Parties.Buyer.Email; address != "" {
			deliveries = append(deliveries, invoiceDelivery{document.Invoice, address})
		}
	}
	return queueInvoiceEmails(tx, deliveries, contract.SendInvoiceInput{})
}

func buildItemResult(item invoiceBatchItem, proposal proposal) invoiceBatchItem {
	if proposal.blockingError != nil {
		return rejectItem(item, listFieldErrors(proposal.blockingError)[0].Reason)
	}
	item.InvoiceID, item.Status = &proposal.Invoice.ID, contract.BatchItemStatusEmailed
	if proposal.Parties.Buyer.Email == "" {
		item.Status = contract.BatchItemStatusPrintable
	}
	return item
}

func rejectItem(item invoiceBatchItem, reason string) invoiceBatchItem {
	item.Status, item.Reason = contract.BatchItemStatusRejected, &reason
	return item
}

func storeItemResults(tx *gorm.DB, items []invoiceBatchItem) error {
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"status", "reason", "invoice_id"}),
	}).Create(&items).Error
}
