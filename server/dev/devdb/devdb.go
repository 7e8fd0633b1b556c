// Package devdb creates and drops the databases of development, tests and benchmarks.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const defaultURL = "postgres://localhost:5432/zeemplan_dev"

// GetURL returns DATABASE_URL, or the local default.
func GetURL() string { return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL) }

// NewTemporaryURL returns the address of a uniquely named database on the server of GetURL.
func NewTemporaryURL() (string, error) {
	return BuildURL("zeemplan_test_" + strings.ToLower(rand.Text()))
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	return runOnServer(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		var exists bool
		if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil || exists {
			return err
		}
		_, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
		return err
	})
}

// CreateCopy copies the database that sourceURL names, which must have no connections, and returns
// the address of the copy.
func CreateCopy(ctx context.Context, sourceURL string) (copyURL string, err error) {
	err = runOnServer(ctx, sourceURL, func(connection *pgx.Conn, sourceName string) error {
		copyName := sourceName + "_" + strings.ToLower(rand.Text()[:8])
		if copyURL, err = BuildURL(copyName); err != nil {
			return err
		}
		// The default strategy would write the whole database to the WAL.
		_, err := connection.Exec(ctx, fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s STRATEGY FILE_COPY",
			pgx.Identifier{copyName}.Sanitize(), pgx.Identifier{sourceName}.Sanitize()))
		return err
	})
	return copyURL, err
}

// Drop drops the database that databaseURL names, ending its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return runOnServer(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

// runOnServer connects to the maintenance database and passes run the name in databaseURL.
func runOnServer(ctx context.Context, databaseURL string, run func(connection *pgx.Conn, name string) error) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL must look like %s: %w", defaultURL, err)
	}
	name := settings.Database
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d as %s; start it or set DATABASE_URL, for example postgres://user:password@localhost:5432/zeemplan_dev",
			settings.Host, settings.Port, settings.User)
	}
	defer func() { _ = connection.Close(ctx) }()
	return run(connection, name)
}

// BuildURL returns the address of the database called name on the server of GetURL.
func BuildURL(name string) (string, error) {
	address, err := url.Parse(GetURL())
	if err != nil {
		return "", fmt.Errorf("DATABASE_URL must look like %s: %w", defaultURL, err)
	}
	address.Path = "/" + name
	return address.String(), nil
}
