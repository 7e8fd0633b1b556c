package database

import (
	"fmt"
	"reflect"

	"github.com/goccy/go-json"
	"gorm.io/gorm"
)

// ScanAll is FindAll for thousands of rows, and faster: it matches columns to fields once,
// where Find converts each value by reflection. Every column needs a field, and a column that can
// be NULL needs a pointer or a JSON field.
func ScanAll[T any](query *gorm.DB) ([]T, error) {
	cursor, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = cursor.Close() }()
	columns, err := cursor.Columns()
	if err != nil {
		return nil, err
	}
	var row, zero T
	targets, err := listScanTargets(query, &row, columns)
	if err != nil {
		return nil, err
	}
	rows := []T{}
	for cursor.Next() {
		row = zero
		if err := cursor.Scan(targets...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, cursor.Err()
}

// listScanTargets returns, for each column, a pointer to its field of the struct that row points to.
func listScanTargets(query *gorm.DB, row any, columns []string) ([]any, error) {
	statement := &gorm.Statement{DB: query}
	if err := statement.Parse(row); err != nil {
		return nil, err
	}
	targets := make([]any, len(columns))
	for index, column := range columns {
		field := statement.Schema.LookUpField(column)
		if field == nil {
			return nil, fmt.Errorf("%T has no field for column %s", row, column)
		}
		targets[index] = field.ReflectValueOf(query.Statement.Context, reflect.ValueOf(row)).Addr().Interface()
		if field.Serializer != nil {
			targets[index] = jsonScanner{targets[index]}
		}
	}
	return targets, nil
}

// jsonScanner decodes a json or jsonb column into the value that target points to.
type jsonScanner struct{ target any }

func (s jsonScanner) Scan(column any) error {
	switch content := column.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(content, s.target)
	default:
		return fmt.Errorf("expected a json or jsonb column, got %T", column)
	}
}
