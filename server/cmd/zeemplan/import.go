package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/importer"
)

const importUsage = "usage: zeemplan import --admin EMAIL [--dry-run] [--prices-include-vat] [--charset utf-8|windows-1252] FILE"

func runImport(ctx context.Context, arguments []string) error {
	application, _, err := buildApp(ctx)
	if err != nil {
		return err
	}
	return errors.Join(importFile(ctx, application.Imports, arguments, os.Stdout), application.Database.Close())
}

// importFile imports a file for the company of an admin, and writes the ImportJob to output as JSON.
func importFile(ctx context.Context, imports *importer.Service, arguments []string, output io.Writer) error {
	flags := flag.NewFlagSet("import", flag.ContinueOnError)
	adminEmail := flags.String("admin", "", "e-mail address of an admin of the company")
	params := contract.CreateImportParams{
		DryRun:           flags.Bool("dry-run", false, "check the file and write nothing"),
		PricesIncludeVAT: flags.Bool("prices-include-vat", false, "prices include VAT unless a row says otherwise"),
		Charset:          (*contract.Charset)(flags.String("charset", string(contract.CharsetUTF8), "encoding of a CSV file without a byte-order mark")),
		Language:         new(contract.LanguageEN),
	}
	if err := flags.Parse(arguments); err != nil || *adminEmail == "" || flags.NArg() != 1 || !params.Charset.Valid() {
		return errors.New(importUsage)
	}
	actor, err := imports.FindAdminActor(ctx, *adminEmail)
	if err != nil {
		return err
	}
	content, err := readLimitedFile(flags.Arg(0), importer.MaxFileByteCount+1)
	if err != nil {
		return fmt.Errorf("read FILE: %w", err)
	}
	job, err := imports.ImportFile(ctx, actor, importer.File{Name: filepath.Base(flags.Arg(0)), Content: content}, params)
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(output)
	encoder.SetIndent("", "  ")
	return encoder.Encode(job)
}

func readLimitedFile(path string, maxByteCount int64) ([]byte, error) {
	file, err := os.Open(filepath.Clean(path))
	if err != nil {
		return nil, err
	}
	defer func() { _ = file.Close() }()
	return io.ReadAll(io.LimitReader(file, maxByteCount))
}
