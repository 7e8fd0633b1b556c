package testserver

import (
	"maps"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/seed"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

// Company is a seeded company with a client for each role. Its Create methods go through the API
// with valid defaults, which overrides replace.
type Company struct {
	Seed     seed.Company
	Admin    Client
	Employee Client
	server   *Server
}

// Customer is a relation with one object and one order.
type Customer struct {
	Relation contract.Relation
	Object   contract.WorkObject
	Order    contract.Order
}

// CreateCompany creates a Dutch company with complete settings and no relations.
func (s *Server) CreateCompany() Company { return s.CreateCompanyIn(contract.CountryNL) }

// CreateCompanyIn is CreateCompany for a country.
func (s *Server) CreateCompanyIn(country contract.Country) Company {
	company, err := seed.CreateEmptyCompany(s.t.Context(), s.App, country)
	require.NoError(s.t, err)
	return Company{Seed: company, Admin: s.NewClient(company, company.Admin), Employee: s.NewClient(company, company.Employee), server: s}
}

// CreateRelation creates a customer with an e-mail address.
func (c Company) CreateRelation(overrides JSON) contract.Relation {
	body := JSON{"name": "Fam. Mulder", "street": "Kerkstraat 5", "postcode": "8011 AB", "city": "Zwolle", "email": "mulder@example.com"}
	if c.Seed.Country == contract.CountryBE {
		body["postcode"], body["city"] = "2000", "Antwerpen"
	}
	return Decode[contract.Relation](c.Admin.Post("/relations", MergeJSON(body, overrides)))
}

// CreateOrder creates an order of € 40 plus 21% VAT.
func (c Company) CreateOrder(objectID uuid.UUID, overrides JSON) contract.Order {
	body := JSON{"objectId": objectID, "description": "Ramen buitenzijde", "amountCents": 4000, "vatRate": 21}
	return Decode[contract.Order](c.Admin.Post("/orders", MergeJSON(body, overrides)))
}

// CreateCustomer creates a relation, an object at its address and an order.
func (c Company) CreateCustomer(relationOverrides, orderOverrides JSON) Customer {
	relation := c.CreateRelation(relationOverrides)
	object := Decode[contract.WorkObject](c.Admin.Post("/objects", JSON{"relationId": relation.ID, "label": "Woning"}))
	return Customer{Relation: relation, Object: object, Order: c.CreateOrder(object.ID, orderOverrides)}
}

// BuildSeriesBody returns the body of a one-off series for the employee, today.
func (c Company) BuildSeriesBody(customer Customer, overrides JSON) JSON {
	return MergeJSON(JSON{
		"objectId": customer.Object.ID, "orderIds": []uuid.UUID{customer.Order.ID}, "employeeId": c.Seed.Employee.ID,
		"recurrence": "none", "startDate": calendar.GetToday(c.server.Clock), "minutes": 30,
	}, overrides)
}

// CreateSeries creates the series of BuildSeriesBody.
func (c Company) CreateSeries(customer Customer, overrides JSON) contract.Series {
	return Decode[contract.Series](c.Admin.Post("/series", c.BuildSeriesBody(customer, overrides)))
}

// CreateAssignment creates a one-off series and returns its assignment.
func (c Company) CreateAssignment(customer Customer, overrides JSON) contract.Assignment {
	series := c.CreateSeries(customer, overrides)
	for _, assignment := range c.Admin.ListAssignments(series.StartDate.String(), series.StartDate.String()) {
		if assignment.SeriesID == series.ID {
			return assignment
		}
	}
	require.FailNow(c.server.t, "series has no assignment on its startDate")
	return contract.Assignment{}
}

// CreateDoneAssignments creates count finished assignments dated today and returns their ids.
func (c Company) CreateDoneAssignments(customer Customer, count int) []uuid.UUID {
	ids := make([]uuid.UUID, count)
	for index := range ids {
		ids[index] = c.CreateAssignment(customer, nil).ID
		c.Admin.Patch("/assignments/"+ids[index].String(), JSON{"status": "done"}).RequireSuccess()
	}
	return ids
}

// CreateDraft creates a draft invoice for assignmentCount new finished assignments.
func (c Company) CreateDraft(customer Customer, assignmentCount int) contract.Invoice {
	return Decode[contract.Invoice](c.Admin.Post("/invoices", JSON{"assignmentIds": c.CreateDoneAssignments(customer, assignmentCount)}))
}

// CreateIssuedInvoice is CreateDraft followed by issuing it.
func (c Company) CreateIssuedInvoice(customer Customer, assignmentCount int) contract.Invoice {
	return Decode[contract.Invoice](c.Admin.Post("/invoices/"+c.CreateDraft(customer, assignmentCount).ID.String()+"/issue", JSON{}))
}

// ListAssignments returns the first page of assignments in a date range.
func (c Client) ListAssignments(from, to string) []contract.Assignment {
	return Decode[contract.AssignmentList](c.Get("/assignments?from=" + from + "&to=" + to)).Items
}

// MergeJSON returns base with the members of overrides.
func MergeJSON(base, overrides JSON) JSON {
	merged := maps.Clone(base)
	maps.Copy(merged, overrides)
	return merged
}
