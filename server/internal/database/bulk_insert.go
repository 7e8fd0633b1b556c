package database

import (
	"database/sql/driver"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/schema"
)

// insertChunkSize bounds a statement, because a connection keeps the buffers of its parameters.
const insertChunkSize = 1000

// InsertAll inserts models with plain columns, or pointers to them, with one array parameter per
// column. It is for thousands of rows, where Create spends most of its time on binding a parameter
// per value. A row must come after the rows that it refers to.
func InsertAll[T any](tx *gorm.DB, rows []T) error {
	for chunk := range slices.Chunk(rows, insertChunkSize) {
		if err := insertChunk(tx, chunk); err != nil {
			return err
		}
	}
	return nil
}

func insertChunk[T any](tx *gorm.DB, rows []T) error {
	statement := &gorm.Statement{DB: tx}
	if err := statement.Parse(new(T)); err != nil {
		return err
	}
	var columns []any
	for _, name := range statement.Schema.DBNames {
		column, err := buildColumn(reflect.ValueOf(rows), statement.Schema.FieldsByDBName[name], tx.NowFunc())
		if err != nil {
			return err
		}
		columns = append(columns, column)
	}
	return tx.Exec("INSERT INTO ? ("+strings.Join(statement.Schema.DBNames, ", ")+") SELECT * FROM unnest ?",
		clause.Table{Name: statement.Schema.Table}, columns).Error
}

// buildColumn returns an array expression with field's value in each of rows.
func buildColumn(rows reflect.Value, field *schema.Field, now time.Time) (clause.Expr, error) {
	switch {
	case field.AutoCreateTime != 0 || field.AutoUpdateTime != 0:
		return gorm.Expr("array_fill(?::timestamptz, ARRAY[?::integer])", now, rows.Len()), nil
	case field.IndirectFieldType == reflect.TypeFor[uuid.UUID]():
		return buildArray(rows, field, "uuid", func(value reflect.Value) pgtype.UUID { return pgtype.UUID{Bytes: [16]byte(value.Bytes()), Valid: true} }), nil
	case field.GORMDataType == schema.String:
		return buildArray(rows, field, "text", func(value reflect.Value) pgtype.Text { return pgtype.Text{String: value.String(), Valid: true} }), nil
	case field.GORMDataType == schema.Int:
		return buildArray(rows, field, "bigint", func(value reflect.Value) pgtype.Int8 { return pgtype.Int8{Int64: value.Int(), Valid: true} }), nil
	case field.GORMDataType == schema.Bool:
		return buildArray(rows, field, "boolean", func(value reflect.Value) pgtype.Bool { return pgtype.Bool{Bool: value.Bool(), Valid: true} }), nil
	default:
		return clause.Expr{}, fmt.Errorf("column %s must be a UUID, string, integer, boolean or automatic time, got %s", field.DBName, field.FieldType)
	}
}

// buildArray leaves the zero Element, which is NULL, for a nil pointer.
func buildArray[Element any](rows reflect.Value, field *schema.Field, sqlType string, convertValue func(reflect.Value) Element) clause.Expr {
	elements := make(arrayParameter[Element], rows.Len())
	for index := range elements {
		if value := reflect.Indirect(reflect.Indirect(rows.Index(index)).FieldByIndex(field.StructField.Index)); value.IsValid() {
			elements[index] = convertValue(value)
		}
	}
	return gorm.Expr("?::"+sqlType+"[]", elements)
}

// arrayParameter keeps GORM from expanding a slice to one parameter per element.
type arrayParameter[Element any] []Element

// Value implements driver.Valuer.
func (a arrayParameter[Element]) Value() (driver.Value, error) { return []Element(a), nil }
