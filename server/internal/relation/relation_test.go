package relation_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/relation"
)

func listRelationNames(company testserver.Company, query string) []string {
	names := []string{}
	for _, item := range testserver.Decode[contract.RelationList](company.Admin.Get("/relations?" + query)).Items {
		names = append(names, item.Name)
	}
	return names
}

func listObjects(company testserver.Company, owner contract.Relation) []contract.WorkObject {
	return testserver.Decode[contract.ObjectList](company.Admin.Get("/objects?relationId=" + owner.ID.String())).Items
}

func TestCreateRelation_CreatesNoObjectUnlessAsked(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	assert.Empty(t, listObjects(company, company.CreateRelation(nil)))
}

func TestCreateRelation_TurnsAPriceIntoAnObjectWithOneOrder(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	objects := listObjects(company, company.CreateRelation(testserver.JSON{"amountCents": 2250, "priceIncludesVat": true}))

	require.Len(t, objects, 1)
	require.Len(t, objects[0].Orders, 1)
	order := objects[0].Orders[0]
	assert.Equal(t, []any{"Glasbewassing", int64(2250), true}, []any{order.Description, order.AmountCents, order.PriceIncludesVAT})
}

func TestUpdateRelation_MovesOnlyTheObjectsAtItsOwnAddress(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	customer := company.CreateRelation(testserver.JSON{"withObject": true})
	company.Admin.Post("/objects", testserver.JSON{"relationId": customer.ID, "label": "Shop", "address": "Markt 1"}).RequireSuccess()

	company.Admin.Patch("/relations/"+customer.ID.String(), testserver.JSON{"street": "Kerkstraat 15"}).RequireSuccess()

	objects := listObjects(company, customer)
	assert.Equal(t, []string{"Kerkstraat 15, 8011 AB Zwolle", "Markt 1"}, []string{objects[0].Address, objects[1].Address})
}

func TestUpdateRelation_KeepsAClientWithCustomersAClient(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	client := company.CreateRelation(testserver.JSON{"kind": "client"})
	company.CreateRelation(testserver.JSON{"parentClientId": client.ID})

	company.Admin.Patch("/relations/"+client.ID.String(), testserver.JSON{"kind": "customer"}).RequireFieldError("kind", "client_has_customers")
}

func TestCreateRelation_NormalizesPostcodeAndPhone(t *testing.T) {
	created := testserver.Start(t).CreateCompany().CreateRelation(testserver.JSON{"postcode": "1234ab", "phone": "06-12345678"})

	assert.Equal(t, []string{"1234 AB", "+31612345678"}, []string{created.Postcode, *created.Phone})
}

func TestUpdateRelation_ClearsOnlyTheNullField(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	expected := company.CreateRelation(testserver.JSON{"phone": "0612345678"})
	expected.Email = nil

	updated := testserver.Decode[contract.Relation](company.Admin.Patch("/relations/"+expected.ID.String(), testserver.JSON{"email": nil}))

	assert.Equal(t, expected, updated)
}

func TestUpdateRelation_RejectsACustomerAsPayingClient(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	path := "/relations/" + company.CreateRelation(nil).ID.String()

	company.Admin.Patch(path, testserver.JSON{"parentClientId": company.CreateRelation(nil).ID}).RequireFieldError("parentClientId", "not_a_client")
}

func TestListRelations_SearchesLiterallyWithoutCaseOrAccents(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	for _, name := range []string{"Café De Zon", "100% Schoon", "Fam. Yıldız"} {
		company.CreateRelation(testserver.JSON{"name": name})
	}

	for search, expectedName := range map[string]string{"CAFE": "Café De Zon", "%": "100% Schoon", "yildiz": "Fam. Yıldız"} {
		assert.Equal(t, []string{expectedName}, listRelationNames(company, "search="+url.QueryEscape(search)))
	}
}

func TestListRelations_ContinuesAtTheCursor(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	for _, name := range []string{"C", "A", "B"} {
		company.CreateRelation(testserver.JSON{"name": name})
	}
	firstPage := testserver.Decode[contract.RelationList](company.Admin.Get("/relations?limit=2"))

	assert.Equal(t, []string{"C"}, listRelationNames(company, "cursor="+*firstPage.NextCursor))
}

func TestCreateObject_DefaultsToTheRelationsAddress(t *testing.T) {
	customer := testserver.Start(t).CreateCompany().CreateCustomer(nil, nil)

	assert.Equal(t, "Kerkstraat 5, 8011 AB Zwolle", customer.Object.Address)
}

func TestUpdateOrder_RejectsTheBelgianRateInTheNetherlands(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	path := "/orders/" + company.CreateCustomer(nil, nil).Order.ID.String()

	company.Admin.Patch(path, testserver.JSON{"vatRate": 12}).RequireFieldError("vatRate", "invalid_vat_rate")
}

func TestBuildAddressSortKey_OrdersHouseNumbersNumerically(t *testing.T) {
	assert.Less(t,
		relation.BuildAddressSortKey("Kerkstraat 9, 8011 AB Zwolle", "9999 ZZ"),
		relation.BuildAddressSortKey("Kerkstraat 10", "8011 AB"))
}
