// Command apigen generates package contract from openapi.yaml with oapi-codegen. It first derives
// struct tags from the schema, so that each input constraint is declared in the contract only.
package main

import (
	"fmt"
	"log"
	"os"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/oapi-codegen/v2/pkg/codegen"
)

const (
	specPath        = "openapi.yaml"
	outputDirectory = "internal/contract/"
)

func main() {
	if err := generateContract(); err != nil {
		log.Fatal(err)
	}
}

func generateContract() error {
	spec, err := openapi3.NewLoader().LoadFromFile(specPath)
	if err != nil {
		return fmt.Errorf("load %s: %w", specPath, err)
	}
	accessRules, err := renderAccessRules(spec)
	if err != nil {
		return err
	}
	annotateSpec(spec)
	code, err := codegen.Generate(spec, codegen.Configuration{
		PackageName:   "contract",
		Generate:      codegen.GenerateOptions{Models: true, Echo5Server: true, Strict: true},
		Compatibility: codegen.CompatibilityOptions{AlwaysPrefixEnumValues: true},
		OutputOptions: codegen.OutputOptions{
			SkipPrune:             true,
			NameNormalizer:        "ToCamelCaseWithInitialisms",
			AdditionalInitialisms: []string{"VAT", "IBAN", "PDF", "SMS", "UBL", "CSV", "NL", "BE", "EN"},
		},
		AdditionalImports: []codegen.AdditionalImport{
			{Package: "zeemplan/server/internal/calendar"},
			{Package: "github.com/oapi-codegen/nullable"},
		},
	})
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	if err := os.WriteFile(outputDirectory+"contract.gen.go", []byte(code), 0o600); err != nil {
		return err
	}
	return os.WriteFile(outputDirectory+"access.gen.go", accessRules, 0o600)
}
