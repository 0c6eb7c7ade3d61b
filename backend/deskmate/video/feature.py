from deskmate.feature import Feature

feature = Feature()
