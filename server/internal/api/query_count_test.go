package api_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zeemplan/server/dev/testserver"
)

// countRequestQueries returns a counter of the statements that HTTP requests run.
func countRequestQueries(t *testing.T, server *testserver.Server) *atomic.Int32 {
	var queryCount atomic.Int32
	countQuery := func(tx *gorm.DB) {
		if tx.Statement.Context.Value(http.ServerContextKey) != nil {
			queryCount.Add(1)
		}
	}
	callbacks := server.Database.WithContext(t.Context()).Callback()
	require.NoError(t, callbacks.Query().Register("count", countQuery))
	require.NoError(t, callbacks.Row().Register("count", countQuery))
	require.NoError(t, callbacks.Raw().Register("count", countQuery))
	return &queryCount
}

func TestReadOperations_RunAConstantNumberOfQueries(t *testing.T) {
	server := testserver.Start(t)
	queryCount := countRequestQueries(t, server)
	company := server.CreateCompany()
	ids := createResources(server, company)
	measureQueryCounts := func() map[string]int32 {
		countsByOperation := map[string]int32{}
		for _, operation := range listOperations("member", "admin") {
			if operation.method == http.MethodGet {
				queryCount.Store(0)
				operation.buildRequest(t, ids).omitOptionalQuery().send(company.Admin)
				countsByOperation[operation.id] = queryCount.Load()
			}
		}
		return countsByOperation
	}
	expectedCounts := measureQueryCounts()

	for range 3 {
		createResources(server, company)
	}

	assert.Equal(t, expectedCounts, measureQueryCounts())
}
