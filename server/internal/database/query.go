package database

import (
	"database/sql/driver"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
)

const uniqueViolationCode = "23505"

// ForUpdate locks the selected rows of the statement's main table, without blocking inserts that
// refer to them. Pass it to Clauses.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}}

// LockName takes an advisory lock on name, across instances, until tx ends.
func LockName(tx *gorm.DB, name string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error
}

// NewID returns a time-ordered primary key.
func NewID() uuid.UUID { return uuid.Must(uuid.NewV7()) }

// FindByID returns the row of model T with id in a company, or a 404 error that names resource.
func FindByID[T any](query *gorm.DB, resource string, companyID, id uuid.UUID) (T, error) {
	return FindOne[T](query.Where("company_id = ? AND id = ?", companyID, id), resource)
}

// FindOne returns the query's first row, or a 404 error that names resource.
func FindOne[T any](query *gorm.DB, resource string) (T, error) {
	var row T
	err := query.Take(&row).Error
	if IsNotFound(err) {
		return row, apperror.NotFound(resource)
	}
	return row, err
}

// FindAll returns the query's rows; the slice is never nil.
func FindAll[T any](query *gorm.DB) ([]T, error) {
	rows := []T{}
	err := query.Find(&rows).Error
	return rows, err
}

// UpdateAll writes every column of row, zero values included. Load row with ForUpdate first.
func UpdateAll(tx *gorm.DB, row any) error {
	return tx.Model(row).Select("*").Updates(row).Error
}

// IsUniqueViolation reports whether err is a violation of a unique constraint.
func IsUniqueViolation(err error) bool {
	var postgresError *pgconn.PgError
	return errors.As(err, &postgresError) && postgresError.Code == uniqueViolationCode
}

// BuildContainsPattern returns a LIKE pattern that matches text literally, at any position.
func BuildContainsPattern(text string) string {
	return "%" + strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`).Replace(text) + "%"
}

// InlineDate puts date in the statement's text. Use it for the bounds of a report: a cached plan
// assumes that a range with parameters is short, and then reads a year row by row.
func InlineDate(date calendar.Date) clause.Expr { return gorm.Expr("DATE '" + date.String() + "'") }

// UUIDArray binds ids as one parameter, as in "id = ANY(?)". A plain slice would expand to one
// parameter per element, of which a statement allows 65,535.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer with a type that pgx sends in binary.
func (a UUIDArray) Value() (driver.Value, error) {
	elements := make([]pgtype.UUID, len(a))
	for index, id := range a {
		elements[index] = pgtype.UUID{Bytes: id, Valid: true}
	}
	return elements, nil
}
