// Package database connects to PostgreSQL and provides transactions, migrations and pagination.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/migrations"
)

const (
	maxConnectionCount    = 16
	idleConnectionTimeout = time.Minute
	// createBatchSize keeps the widest table under PostgreSQL's 65,535 parameters per statement.
	createBatchSize = 1000
)

// Database is a connection pool.
type Database struct {
	url  string
	orm  *gorm.DB
	pool *sql.DB
}

type transactionKey struct{}

// Open connects to url and verifies the connection.
func Open(url string, clock calendar.Clock) (*Database, error) {
	settings, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*settings, stdlib.OptionAfterConnect(ConfigureSession))
	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc:                func() time.Time { return clock.Now().Truncate(time.Microsecond) },
		CreateBatchSize:        createBatchSize,
		SkipDefaultTransaction: true,
		ClauseBuilders:         map[string]clause.ClauseBuilder{"LIMIT": buildLiteralLimit},
		// Callers report errors; GORM's own log would contain customers' data.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(idleConnectionTimeout)
	return &Database{url: url, orm: orm, pool: pool}, nil
}

// ConfigureSession tunes a connection for the reports: compiling one takes longer than running it,
// a year's hash table fits in memory, and a tenant's index beats a scan of all tenants.
func ConfigureSession(ctx context.Context, connection *pgx.Conn) error {
	_, err := connection.Exec(ctx, "SET jit = off; SET work_mem = '32MB'; SET random_page_cost = 1.5")
	return err
}

// Close closes the pool.
func (d *Database) Close() error { return d.pool.Close() }

// Ping reports whether PostgreSQL answers.
func (d *Database) Ping(ctx context.Context) error { return d.pool.PingContext(ctx) }

// Migrate applies the pending migrations. Concurrent callers wait for each other.
func (d *Database) Migrate(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, d.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// WithContext returns the transaction that ctx carries, or else the pool.
func (d *Database) WithContext(ctx context.Context) *gorm.DB {
	if tx, ok := ctx.Value(transactionKey{}).(*gorm.DB); ok {
		return tx
	}
	return d.orm.WithContext(ctx)
}

// RunInTransaction commits when run returns nil. The context passed to run carries the
// transaction, so the services that run calls join it; a nested call uses a savepoint.
func (d *Database) RunInTransaction(ctx context.Context, run func(ctx context.Context, tx *gorm.DB) error) error {
	if tx, isNested := ctx.Value(transactionKey{}).(*gorm.DB); isNested {
		return runInSavepoint(tx, func() error { return run(ctx, tx) })
	}
	return d.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return run(context.WithValue(ctx, transactionKey{}, tx), tx)
	})
}

// runInSavepoint releases its savepoint. GORM's nested transactions do not, which slows every
// later statement of a long transaction.
func runInSavepoint(tx *gorm.DB, run func() error) error {
	if err := tx.Exec("SAVEPOINT nested").Error; err != nil {
		return err
	}
	if err := run(); err != nil {
		return errors.Join(err, tx.Exec("ROLLBACK TO nested").Error, tx.Exec("RELEASE nested").Error)
	}
	return tx.Exec("RELEASE nested").Error
}

// IsNotFound reports whether a Take found no row.
func IsNotFound(err error) bool { return errors.Is(err, gorm.ErrRecordNotFound) }
