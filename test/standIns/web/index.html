<!doctype html><title>Food Allergy Diary</title>
