package database

import (
	"encoding/json"
	"reflect"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// InsertAll inserts rows of a model with plain columns in one statement with one parameter. It is
// for thousands of rows, where Create spends most of its time on binding a parameter per value.
func InsertAll[T any](tx *gorm.DB, rows []T) error {
	if len(rows) == 0 {
		return nil
	}
	statement := &gorm.Statement{DB: tx}
	if err := statement.Parse(new(T)); err != nil {
		return err
	}
	now := tx.NowFunc()
	records := make([]map[string]any, len(rows))
	for index := range rows {
		records[index] = make(map[string]any, len(statement.Schema.Fields))
		for _, field := range statement.Schema.Fields {
			value, _ := field.ValueOf(tx.Statement.Context, reflect.ValueOf(&rows[index]))
			if field.AutoCreateTime != 0 || field.AutoUpdateTime != 0 {
				value = now
			}
			records[index][field.DBName] = value
		}
	}
	recordsJSON, err := json.Marshal(records)
	if err != nil {
		return err
	}
	table, columns := clause.Table{Name: statement.Schema.Table}, strings.Join(statement.Schema.DBNames, ", ")
	return tx.Exec("INSERT INTO ? ("+columns+") SELECT "+columns+" FROM json_populate_recordset(NULL::?, ?)", table, table, string(recordsJSON)).Error
}
