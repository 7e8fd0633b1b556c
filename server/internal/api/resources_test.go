package api_test

import (
	"maps"

	"github.com/google/uuid"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

// resourceIDs maps the name of an id parameter or property in openapi.yaml to an existing resource.
type resourceIDs map[string]uuid.UUID

func (ids resourceIDs) replaceID(name string, source resourceIDs) resourceIDs {
	replaced := maps.Clone(ids)
	replaced[name] = source[name]
	return replaced
}

// createResources creates one resource of each kind. A new id name in openapi.yaml needs an entry.
func createResources(_ *testserver.Server, company testserver.Company) resourceIDs {
	customer := company.CreateCustomer(testserver.JSON{"cocNumber": "68750110"}, nil)
	assignment := company.CreateAssignment(customer, nil)
	absence := testserver.JSON{"startDate": "2027-06-01", "endDate": "2027-06-01"}
	invoice := company.CreateIssuedInvoice(customer, 1)
	importFile := []byte("name,street,postcode,city\nAalders,Dijk 1,8321 AA,Urk\nBakker,Dijk 2,not a postcode,Urk")
	company.UploadLogo()
	company.Admin.Patch("/company", testserver.JSON{"accountingLink": true}).RequireSuccess()
	return resourceIDs{
		"announcementId":  company.CreateAnnouncement().ID,
		"batchId":         company.CreatePrintableBatch().ID,
		"invoiceIds":      invoice.ID,
		"paymentId":       company.CreatePayment(invoice, 100).ID,
		"targetInvoiceId": invoice.ID,

		"absenceId":      testserver.Decode[contract.Absence](company.Admin.Post("/absences", absence)).ID,
		"assignmentId":   assignment.ID,
		"assignmentIds":  company.CreateDoneAssignments(customer, 1)[0],
		"categoryId":     testserver.Decode[contract.CategoryList](company.Admin.Get("/categories")).Items[0].ID,
		"employeeId":     company.Seed.Employee.ID,
		"importId":       *testserver.Decode[contract.ImportJob](company.Admin.SendFile("POST", "/imports", "list.csv", importFile)).ID,
		"invoiceId":      company.CreateIssuedInvoice(customer, 1).ID,
		"objectId":       customer.Object.ID,
		"objectIds":      customer.Object.ID,
		"orderId":        customer.Order.ID,
		"orderIds":       customer.Order.ID,
		"parentClientId": company.CreateRelation(testserver.JSON{"kind": "client"}).ID,
		"refusedWorkId":  company.CreateRefusedWork(assignment, nil).ID,
		"relationId":     customer.Relation.ID,
		"seriesId":       assignment.SeriesID,
		"successorId":    company.Seed.Admin.ID,
		"userId":         company.Seed.Employee.ID,
	}
}
