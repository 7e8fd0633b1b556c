package database

import (
	"context"
	"fmt"
	"reflect"

	"github.com/goccy/go-json"
	"gorm.io/gorm/schema"
)

// The registry is process-wide, and a model reads it once, when GORM first parses that model.
func init() { schema.RegisterSerializer("json", jsonSerializer{}) }

// jsonSerializer is GORM's serializer of that name with a faster decoder, for lists that have a JSON
// column in every row.
type jsonSerializer struct{ schema.JSONSerializer }

func (jsonSerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, column any) error {
	target := field.ReflectValueOf(ctx, row)
	target.SetZero()
	switch content := column.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(content, target.Addr().Interface())
	default:
		return fmt.Errorf("scan %s: expected a json or jsonb column, got %T", field.DBName, column)
	}
}
