package account

import (
	"context"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/logo"
	"zeemplan/server/internal/model"
)

// MaxLogoByteCount is the size limit of an uploaded logo.
const MaxLogoByteCount = 5 << 20

// GetLogo returns the company's logo; its JPEG is nil when there is none.
func (s *Service) GetLogo(ctx context.Context, actor model.Actor) (contract.Logo, error) {
	var stored struct{ Jpeg []byte }
	err := s.db.WithContext(ctx).Table("company_logos").Where("company_id = ?", actor.CompanyID).Take(&stored).Error
	if database.IsNotFound(err) {
		return contract.Logo{}, nil
	}
	return contract.Logo{Jpeg: &stored.Jpeg}, err
}

// SetLogo replaces the company's logo with the PNG or JPEG in content.
func (s *Service) SetLogo(ctx context.Context, actor model.Actor, content []byte) (contract.Logo, error) {
	jpeg, err := logo.ConvertToJPEG(content)
	if err != nil {
		return contract.Logo{}, err
	}
	return contract.Logo{Jpeg: &jpeg}, s.db.WithContext(ctx).Exec(`
		INSERT INTO company_logos (company_id, jpeg, updated_at) VALUES (?, ?, ?)
		ON CONFLICT (company_id) DO UPDATE SET jpeg = excluded.jpeg, updated_at = excluded.updated_at`,
		actor.CompanyID, jpeg, s.clock.Now()).Error
}

// DeleteLogo removes the company's logo, if it has one.
func (s *Service) DeleteLogo(ctx context.Context, actor model.Actor) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM company_logos WHERE company_id = ?", actor.CompanyID).Error
}
