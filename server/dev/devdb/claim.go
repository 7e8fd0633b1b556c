package devdb

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
)

// Claim marks an empty database as a development database, and refuses one that holds other tables.
func Claim(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	var isUsable bool
	err = connection.QueryRow(ctx, `
		SELECT to_regclass('dev_marker') IS NOT NULL OR NOT EXISTS (SELECT FROM pg_tables WHERE schemaname = 'public')`).Scan(&isUsable)
	if err != nil {
		return err
	}
	if !isUsable {
		return errors.New("DATABASE_URL names a database that the dev server did not seed; set it to an empty or missing database")
	}
	_, err = connection.Exec(ctx, "CREATE TABLE IF NOT EXISTS dev_marker ()")
	return err
}
