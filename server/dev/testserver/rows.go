package testserver

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// ReadRows returns every row of a database by table name, each as the JSON of its columns.
func ReadRows(t *testing.T, databaseURL string) map[string][]JSON {
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer func() { require.NoError(t, connection.Close(t.Context())) }()
	rowsByTable := map[string][]JSON{}
	for _, table := range collectRows[string](t, connection, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		rowsByTable[table] = collectRows[JSON](t, connection, "SELECT to_jsonb(stored) FROM "+pgx.Identifier{table}.Sanitize()+" stored ORDER BY 1")
	}
	return rowsByTable
}

func collectRows[T any](t *testing.T, connection *pgx.Conn, query string) []T {
	rows, err := connection.Query(t.Context(), query)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(t, err)
	return values
}
