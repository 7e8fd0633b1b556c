package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

func createCategory(company testserver.Company, name string) contract.Category {
	return testserver.Decode[contract.Category](company.Admin.Post("/categories", testserver.JSON{"name": name}))
}

func listCategories(company testserver.Company) []contract.Category {
	return testserver.Decode[contract.CategoryList](company.Admin.Get("/categories")).Items
}

func findStoredCategories(t *testing.T, server *testserver.Server, name string) []model.Category {
	var categories []model.Category
	require.NoError(t, server.Database.WithContext(t.Context()).Where("name = ?", name).Find(&categories).Error)
	return categories
}

func TestCreateCategory_RejectsAnExistingNameInAnyCase(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	company.Admin.Post("/categories", testserver.JSON{"name": " GLAS "}).RequireFieldError("name", "name_in_use")
}

func TestRenameCategory_KeepsItsOrders(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	category := createCategory(company, "Gevel")
	company.CreateCustomer(nil, testserver.JSON{"categoryId": category.ID})

	company.Admin.Patch("/categories/"+category.ID.String(), testserver.JSON{"name": "Gevels"}).RequireSuccess()

	assert.Contains(t, listCategories(company), contract.Category{ID: category.ID, Name: "Gevels", OrderCount: 1})
}

func TestDeleteCategory_DeletesOneWithoutFinishedWork(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	category := createCategory(company, "Gevel")
	company.CreateAssignment(company.CreateCustomer(nil, testserver.JSON{"categoryId": category.ID}), nil)

	company.Admin.Delete("/categories/" + category.ID.String()).RequireSuccess()

	assert.Empty(t, findStoredCategories(t, server, "Gevel"))
}

func TestDeleteCategory_ArchivesOneWithFinishedWork(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	category := createCategory(company, "Gevel")
	company.CreateDoneAssignments(company.CreateCustomer(nil, testserver.JSON{"categoryId": category.ID}), 1)

	company.Admin.Delete("/categories/" + category.ID.String()).RequireSuccess()

	assert.True(t, findStoredCategories(t, server, "Gevel")[0].Archived)
	assert.NotContains(t, listCategories(company), category)
}

func TestDeleteCategory_ArchivesOneWithOnlyWaivedWork(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	category := createCategory(company, "Gevel")
	customer := company.CreateCustomer(nil, testserver.JSON{"categoryId": category.ID})
	linePath := "/assignments/" + company.CreateDoneAssignments(customer, 1)[0].String() + "/lines/" + customer.Order.ID.String()
	company.Admin.Patch(linePath, testserver.JSON{"waived": true}).RequireSuccess()

	company.Admin.Delete("/categories/" + category.ID.String()).RequireSuccess()

	assert.True(t, findStoredCategories(t, server, "Gevel")[0].Archived)
}

func TestGetCategory_ReturnsTheCreatedCategory(t *testing.T) {
	admin := testserver.Start(t).CreateCompany().Admin
	created := testserver.Decode[contract.Category](admin.Post("/categories", testserver.JSON{"name": "Zonnepanelen"}))

	assert.Equal(t, created, testserver.Decode[contract.Category](admin.Get("/categories/"+created.ID.String())))
}
