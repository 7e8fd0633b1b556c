package relation_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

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
